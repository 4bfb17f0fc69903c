{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% macro field_state(name, error) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-message"{% if error.is_some() %} aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro field_message(name, error, hint) -%}
{% if let Some(error) = error %}
<p class="field-error" id="{{ name }}-message">{{ error }}</p>
{% else %}
<p class="hint" id="{{ name }}-message">{{ hint }}</p>
{% endif %}
{%- endmacro %}

{% block title %}{{ item.title }}{% endblock %}

{% block body_attributes %}data-share-token="{{ wishlist.share_token }}"{% endblock %}

{% block content %}
{% let is_open = self.is_open() %}
{% let wish = self.get_wish() %}
{% let status = self.get_status() %}
{% let item_path = "/w/{}/items/{}"|format(wishlist.share_token, item.id) %}
<div class="stack">
  <a class="back-link" href="/w/{{ wishlist.share_token }}">{{ ui::icon("chevron-left") }}<bdi>{{ wishlist.title }}</bdi></a>
  <div class="stack" data-panel>
    <div class="stack{% if !is_open %} is-closed{% endif %}" data-live aria-live="polite">
      <h1 id="panel-title">{{ self.get_heading() }}</h1>
      {% call ui::wish_summary(wish, "h2") %}{{ ui::status(status) }}{% endcall %}
      {% if !is_open %}
      {% if item.can_reserve %}
      {{ ui::notice("You can still reserve it as a whole.") }}
      <a class="button primary" href="{{ item_path }}/reserve" data-dialog>Reserve</a>
      {% else if item.can_pledge %}
      {{ ui::notice("Someone has started to split this gift. You can join them.") }}
      <a class="button primary" href="{{ item_path }}/pledge" data-dialog>Chip in</a>
      {% else %}
      {{ ui::notice("Someone else got to this gift first.") }}
      {% endif %}
      <a class="button{% if !item.can_reserve && !item.can_pledge %} primary{% endif %}" href="/w/{{ wishlist.share_token }}">See the other wishes</a>
      {% endif %}
    </div>
    {# A closed item's form is rendered hidden, so that it appears when a cancellation reopens it. #}
    <form class="stack guest-form{% if !is_open %} is-initially-closed{% endif %}" method="post" action="{{ item_path }}/{% if is_pledge %}pledge{% else %}reserve{% endif %}">
      <input type="hidden" name="idempotencyKey" value="{{ values.idempotency_key }}" autocomplete="off">
      {% if is_pledge %}
      <input type="hidden" name="currency" value="{{ item.currency }}">
      <div class="field">
        <label for="amount">Your share <span>({{ self.get_currency_symbol() }})</span></label>
        <input {{ field_state("amount", errors.amount) }} value="{{ values.amount }}" inputmode="decimal" autocomplete="off" required autofocus>
        {{ field_message("amount", errors.amount, "No money is taken here. You settle up with the others yourselves.") }}
      </div>
      {% endif %}
      <div class="field">
        <label for="guestName">Your name</label>
        <input {{ field_state("guestName", errors.guest_name) }} value="{{ values.guest_name }}" autocomplete="name" maxlength="200" required{% if !is_pledge %} autofocus{% endif %}>
        {% if is_pledge %}
        {{ field_message("guestName", errors.guest_name, "Only people who chip in see your name, share and note.") }}
        {% else %}
        {{ field_message("guestName", errors.guest_name, "Other guests only see that the gift is taken.") }}
        {% endif %}
      </div>
      <div class="field">
        <label for="guestEmail">Email <span>(optional)</span></label>
        <input {{ field_state("guestEmail", errors.guest_email) }} value="{{ values.guest_email }}" type="email" autocomplete="email" maxlength="254">
        {{ field_message("guestEmail", errors.guest_email, "We’ll send you a link to check or cancel later.") }}
      </div>
      {% if is_pledge %}
      <div class="field">
        <label for="note">Note <span>(optional)</span></label>
        <textarea {{ field_state("note", errors.note) }} rows="2" maxlength="5000">{{ values.note }}</textarea>
        {{ field_message("note", errors.note, "For example, who buys it or how to reach you.") }}
      </div>
      {% else %}
      <p class="hint">No money is taken here. You buy the gift yourself, wherever you like.</p>
      {% endif %}
      {% if let Some(error) = errors.form %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
      <p class="notice offline-notice" role="alert">{{ ui::icon("wifi-off") }}You’re offline. What you typed stays here, so try again in a moment.</p>
      <button class="button primary">{% if is_pledge %}Chip in{% else %}Reserve{% endif %}</button>
    </form>
  </div>
</div>
{% endblock %}
