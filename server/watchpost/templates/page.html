<!doctype html>
<html lang="{{ get_locale() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <title>{{ title }}</title>
    <style>
      :root { color-scheme: light dark; --background: #f6f7fb; --surface: #fff; --border: #e4e8f1;
        --text: #111827; --muted: #5f687c; --primary: #274289; --on-primary: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0b1220; --surface: #151e31; --border: #27334b; --text: #f3f5fa;
          --muted: #9aa5ba; --primary: #8fb0ff; --on-primary: #0b1220; }
      }
      body { margin: 0; background: var(--background); color: var(--text);
        font: 16px/1.5 Inter, system-ui, sans-serif; }
      header { padding: 32px 24px 56px; background: #1c3270; color: #fff; font-size: 24px;
        font-weight: 800; text-align: center; }
      main { box-sizing: border-box; width: min(440px, 100% - 32px); margin: -28px auto 32px;
        padding: 24px; border: 1px solid var(--border); border-radius: 20px;
        background: var(--surface); }
      h1 { margin: 0 0 8px; font-size: 20px; }
      p, li { color: var(--muted); }
      .button, input, code { display: block; box-sizing: border-box; width: 100%; margin: 12px 0;
        padding: 14px; border: 1px solid var(--border); border-radius: 16px; font: inherit; }
      .button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600;
        text-align: center; text-decoration: none; cursor: pointer; }
      code { font-family: ui-monospace, monospace; overflow-wrap: anywhere; user-select: all; }
    </style>
  </head>
  <body>
    <header>Watchpost</header>
    <main>
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
