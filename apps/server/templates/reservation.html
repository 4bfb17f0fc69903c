{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}Your reservation{% endblock %}

{% block body_attributes %}{% if let Some(token) = reservation.share_token %}data-share-token="{{ token }}"{% endif %}{% endblock %}

{% block content %}
{% let owner_name = super::views::get_display_name(reservation.owner_name) %}
<div class="stack" data-live>
  {% if let Some(token) = reservation.share_token %}
  <a class="back-link" id="back" href="/w/{{ token }}">{{ ui::icon("chevron-left") }}<span><bdi>{{ owner_name }}</bdi>’s wishlist</span></a>
  {% endif %}
  <header class="stack compact{% if reservation.share_token.is_none() %} page-header{% endif %}">
    {% if !is_active %}
    <h1>{% if reservation.amount.is_some() %}Share{% else %}Reservation{% endif %} cancelled</h1>
    <p>There is nothing more you need to do.</p>
    {% else if let Some(amount) = reservation.amount %}
    <h1>You chipped in {{ self.format_amount(amount) }}</h1>
    <p>No money is taken here. Agree with the others who buys the gift.</p>
    {% else %}
    <h1>Reserved by you</h1>
    <p>Other guests see it as taken, and <bdi>{{ owner_name }}</bdi> won’t see it in the app.</p>
    {% endif %}
  </header>
  {% match reservation.item.state %}
  {% when ReservedItemState::Unchanged %}
  {% when ReservedItemState::Changed %}
  {{ ui::notice("This wish has changed since you chose it. Check the details before you buy.") }}
  {% when ReservedItemState::Archived %}
  {{ ui::notice("This wish was archived, perhaps because it has already been received.") }}
  {% when ReservedItemState::Deleted %}
  {{ ui::notice("This wish was deleted from the list. Here it is as you chose it.") }}
  {% endmatch %}
  <div class="wish">
    {% call ui::wish_summary(wish, "h2") %}
    {% if let Some(status) = self.get_split_status() %}{{ ui::status(status) }}{% endif %}
    {% endcall %}
    {% if is_active %}
    {% if let Some(url) = wish.shop_url %}
    <a class="button {% if self.is_item_listed() %}primary{% else %}tonal{% endif %}" id="shop" href="{{ url }}" target="_blank" rel="noreferrer">Go to the shop{{ ui::icon("arrow-up-right") }}</a>
    {% endif %}
    {% endif %}
  </div>
  {% if !reservation.pledgers.is_empty() %}
  <section>
    <h2 class="section-label">Chipping in</h2>
    <ul class="rows">
      {% for pledger in reservation.pledgers %}
      <li class="row">
        <span class="tile small round hue-{{ loop.index0 % 6 }}" aria-hidden="true">{{ super::views::get_initial(pledger.guest_name) }}</span>
        <div class="row-text">
          <p><bdi>{{ pledger.guest_name }}</bdi>{% if pledger.is_you %} <span class="secondary">(you)</span>{% endif %}</p>
          {% if !pledger.note.is_empty() %}<p class="hint wish-note"><bdi>{{ pledger.note }}</bdi></p>{% endif %}
        </div>
        <span class="row-value">{{ self.format_amount(pledger.amount) }}</span>
      </li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}
  {% if let Some(path) = self.get_pledge_form_path() %}
  <a class="button tonal" id="pledge" href="{{ path }}">Chip in more</a>
  {% endif %}
  {% if is_active %}
  <div class="field">
    <label for="reservation-link">Your private link</label>
    <div class="copy-field">
      <input id="reservation-link" value="{{ public_url }}/r/{{ cancel_token }}" readonly aria-describedby="link-hint">
      <button class="button tonal" id="copy" type="button" data-copy="reservation-link" aria-live="polite">{{ ui::icon("copy") }}<span>Copy</span></button>
    </div>
    <p class="hint" id="link-hint">Keep it to come back from any device. Anyone who has it can cancel.</p>
  </div>
  <form class="stack" method="post" action="/r/{{ cancel_token }}/cancel">
    <button class="button" id="cancel">{% if reservation.pledgers.is_empty() %}Cancel reservation{% else %}Cancel my share{% endif %}</button>
  </form>
  {% else if let Some(token) = reservation.share_token %}
  <a class="button primary" id="list" href="/w/{{ token }}">Choose a gift</a>
  {% endif %}
</div>
{% endblock %}
