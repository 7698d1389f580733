{% extends "page.html" %}
{% set title = _("Delete your Watchpost account") %}
{% block content %}
<p>{{ _("Your request goes to your company's administrators, who complete it. You can also send it from Settings in the app.") }}</p>
<ul>
  <li>{{ _("Your name, e-mail address, phone number, password and devices are removed.") }}</li>
  <li>{{ _("Time records, tours, incident reports and messages stay, under your employee number.") }}</li>
</ul>
<form method="post" action="account-deletion">
  {% if error_message %}<p role="alert"><strong>{{ error_message }}</strong></p>{% endif %}
  <label for="email">{{ _("E-mail address of your account") }}</label>
  <input id="email" name="email" type="email" autocomplete="email" required />
  <button class="button">{{ _("E-mail me a confirmation link") }}</button>
</form>
{% endblock %}
