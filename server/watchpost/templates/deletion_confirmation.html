{% extends "page.html" %}
{% set title = _("Delete your Watchpost account") %}
{% block content %}
<p>{{ _("Once an administrator completes your request, you can no longer sign in. This cannot be undone.") }}</p>
<form method="post" action="confirm-deletion">
  <input name="code" type="hidden" value="{{ code }}" />
  <button class="button">{{ _("Request deletion") }}</button>
</form>
{% endblock %}
