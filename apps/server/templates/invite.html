{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}You’re invited{% endblock %}

{% block link_preview %}
{{ ui::link_preview("Join me on Keepdear", "A calendar, tasks and chat, just for the two of us.", preview_image_url) }}
{% endblock %}

{% block content %}
<div class="message">
  {{ ui::illustration("link") }}
  <h1><bdi>{{ inviter_name }}</bdi> invited you</h1>
  <p class="secondary">Link up on Keepdear to share a calendar, tasks and a chat. Everything else stays private.</p>
  <a class="button primary" href="keepdear://join/{{ code }}">Open in Keepdear</a>
  <h2 class="section-label">Or use this code</h2>
  <p class="invite-code">{{ code }}</p>
  <p class="hint">In the app, open More, then Couple, and enter the code. It works once, for 24 hours.</p>
</div>
{% endblock %}
