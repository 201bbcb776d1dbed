{% extends "base.html" %}
{% from "parts.html" import bar_row, chip, signatures, text, tile %}
{% block report_type %}Training record{% endblock %}
{% block title %}{{ training.topic }}{% endblock %}
{% block subtitle %}
{{ training.date|instant }} · {{ training.duration_min|duration }} · Trainer: {{ training.trainer_name }}
{% endblock %}

{% block content %}
{% set change = training.effectiveness %}
{% if training.date > context.created_at %}
<p class="callout warning"><b>Not held yet.</b> This session had not started when this record was created.</p>
{% endif %}

<div class="tiles">
  {{ tile("{:,} of {:,}".format(present_count, participants|length), "Present") }}
  {{ tile(average_rating ~ " of 5" if feedback else "—", "Average rating" ~ (", from {:,}".format(feedback|length) if feedback else "")) }}
  {% if change %}
  {{ tile("{:+}".format(change)|replace("-", "−"), "Points from pre-test to post-test", "success" if change > 0 else "danger") }}
  {% else %}
  {{ tile("—" if change is none else 0, "Points from pre-test to post-test") }}
  {% endif %}
</div>

<h2>Attendance</h2>
{% if participants %}
<table>
  <thead>
    <tr><th class="number" style="width: 8%">No.</th><th>Name</th><th style="width: 22%">Role</th><th style="width: 18%">Attendance</th></tr>
  </thead>
  <tbody>
    {% for member, present in participants %}
    <tr>
      <td class="number secondary">{{ loop.index }}</td>
      <td><b>{{ member.display_name }}</b></td>
      <td>{{ formatting.ROLE_LABELS[member.role] if member.status == "active" else "Former member" }}</td>
      <td>{{ chip(*formatting.PRESENCE_CHIPS[present]) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p class="card secondary">Nobody was invited or marked.</p>
{% endif %}

<div class="columns">
  <div>
    <h2>Effectiveness</h2>
    <div class="card">
      <table class="borderless">
        {{ bar_row("Pre-test", training.pre_test_pct, training.pre_test_pct|percent) }}
        {{ bar_row("Post-test", training.post_test_pct, training.post_test_pct|percent) }}
      </table>
      {% if training.effectiveness_note %}<h4>Note</h4>{{ text(training.effectiveness_note) }}{% endif %}
    </div>
  </div>
  <div>
    <h2>Feedback</h2>
    <div class="card">
      {% if feedback %}
      <table class="borderless">
        {% for rating in range(5, 0, -1) %}
        {{ bar_row(rating|quantity("star"), compute_percent(count_by_rating[rating], feedback|length), count_by_rating[rating]) }}
        {% endfor %}
      </table>
      {% else %}
      <p class="secondary">Nobody who was present has given feedback.</p>
      {% endif %}
    </div>
  </div>
</div>

{# The record leaves the organisation, so comments carry no names. #}
{% set comments = feedback|selectattr("comment")|list %}
{% if comments %}
<h2>Comments</h2>
<table>
  <thead><tr><th style="width: 14%">Rating</th><th>Comment</th></tr></thead>
  <tbody>
    {% for item in comments %}
    <tr><td><b>{{ item.rating }} of 5</b></td><td>{{ text(item.comment) }}</td></tr>
    {% endfor %}
  </tbody>
</table>
{% endif %}

{{ signatures(training.trainer_name ~ ", trainer") }}
{% endblock %}
