{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ title }}{% endblock %}

{% block link_preview %}
{{ ui::link_preview(title, preview_description, preview_image_url) }}
{% endblock %}

{% block body_attributes %}data-share-token="{{ share_token }}"{% endblock %}

{% block content %}
<div data-live>
  <header class="page-header">
    <p><bdi>{{ owner_name }}</bdi>’s wishlist</p>
    <h1><bdi>{{ title }}</bdi></h1>
    <p class="with-icon header-note">{{ ui::icon("eye-off") }}<span>Reserve a gift. <bdi>{{ owner_name }}</bdi> won’t see it in the app.</span></p>
  </header>
  {% for section in sections %}
  <section>
    <h2 class="section-label">{{ section.heading }}</h2>
    <ul class="wishes">
      {% for row in section.rows %}{% include "partials/wishlist_row.html" %}{% endfor %}
    </ul>
  </section>
  {% else %}
  <div class="message">
    {{ ui::illustration("gift") }}
    <h2>No wishes yet</h2>
    <p class="secondary">Keep this link. New wishes appear here as soon as <bdi>{{ owner_name }}</bdi> adds them.</p>
  </div>
  {% endfor %}
</div>
{% endblock %}

{% block dialog %}
<dialog aria-labelledby="panel-title">
  <div class="dialog-content"></div>
  <form method="dialog"><button class="button tonal dialog-close" aria-label="Close">{{ ui::icon("x") }}</button></form>
</dialog>
{% endblock %}
