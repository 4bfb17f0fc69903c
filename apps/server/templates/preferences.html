{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% macro chips(heading, entries) %}
{% if !entries.is_empty() %}
<section class="stack compact">
  <h2 class="section-label">{{ heading }}</h2>
  <ul class="chips">
    {% for entry in entries %}
    {% if entry.kind == PreferenceKind::Allergy %}
    <li class="allergy with-icon">{{ ui::icon("triangle-alert") }}<bdi>{{ entry.format_text() }}</bdi></li>
    {% else %}
    <li><bdi>{{ entry.format_text() }}</bdi></li>
    {% endif %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{% block title %}{{ name }}’s likes and sizes{% endblock %}

{% block link_preview %}
{{ ui::link_preview("{}’s likes and sizes"|format(name), "A little help with choosing a gift.", preview_image_url) }}
{% endblock %}

{% block content %}
<div class="stack">
  <header class="page-header person-header">
    <span class="tile round" aria-hidden="true">{{ super::views::get_initial(name) }}</span>
    <div>
      <h1><bdi>{{ name }}</bdi></h1>
      <p>A little help with choosing a gift</p>
    </div>
  </header>
  {{ chips("Allergies", self.filter_by_kind(PreferenceKind::Allergy)) }}
  {{ chips("Likes", self.filter_by_kind(PreferenceKind::Like)) }}
  {{ chips("Dislikes", self.filter_by_kind(PreferenceKind::Dislike)) }}
  {% let sizes = self.filter_by_kind(PreferenceKind::Size) %}
  {% if !sizes.is_empty() %}
  <section>
    <h2 class="section-label">Sizes</h2>
    <ul class="rows">
      {% for size in sizes %}
      <li class="row"><span class="row-text"><bdi>{{ size.label }}</bdi></span><bdi class="row-value">{{ size.value }}</bdi></li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}
  {% let links = self.filter_by_kind(PreferenceKind::Link) %}
  {% if !links.is_empty() %}
  <section>
    <h2 class="section-label">Links</h2>
    <ul class="rows">
      {% for link in links %}
      <li>
        {% if let Some(url) = link.get_url() %}
        <a class="row" href="{{ url }}" target="_blank" rel="noreferrer">
          <span class="tile small hue-3">{{ ui::icon("link") }}</span>
          <div class="row-text"><p><bdi>{{ link.label }}</bdi></p><p class="hint">{{ self::get_display_host(url) }}</p></div>
          {{ ui::icon("arrow-up-right") }}
        </a>
        {% else %}
        <p class="row"><bdi>{{ link.format_text() }}</bdi></p>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}
  {% if preferences.is_empty() %}
  <div class="message">
    {{ ui::illustration("gift") }}
    <h2>Nothing noted yet</h2>
    <p class="secondary">Keep this link. Likes and sizes appear here as soon as they are added.</p>
  </div>
  {% endif %}
</div>
{% endblock %}
