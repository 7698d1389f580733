{% extends "page.html" %}
{% block content %}
<p>{{ _("Continue on the phone that has the Watchpost app.") }}</p>
<a class="button" href="watchpost://{{ path }}?code={{ code | urlencode }}">{{ _("Open Watchpost") }}</a>
<p>{{ _("Or paste this code into the app:") }}</p>
<code>{{ code }}</code>
{% endblock %}
