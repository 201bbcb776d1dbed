{% extends "base.html" %}
{% from "parts.html" import chip, fact, signatures, text, tile %}
{% block report_type %}{{ "Draft audit report" if is_draft else "Audit report" }}{% endblock %}
{% block title %}{{ audit.title }}{% endblock %}
{% block subtitle %}
{{ audit.start_date|date }}{% if audit.end_date != audit.start_date %} to {{ audit.end_date|date }}{% endif %}
{% endblock %}

{% block content %}
{% set lead_name = context.get_name(audit.lead_auditor_id) %}
{% set requirement_count = coverage|sum("chapter.requirement_count") %}
{% set checked_count = coverage|sum("checked_count") %}
{% if is_draft %}
<p class="callout warning"><b>Draft.</b> This audit has not been closed, so its findings may still change.</p>
{% endif %}

<div class="tiles">
  {{ tile("{:,} of {:,}".format(checked_count, requirement_count), "Requirements checked") }}
  {{ tile(gap_count, "Gap" if gap_count == 1 else "Gaps") }}
  {% for severity, severity_chip in formatting.SEVERITY_CHIPS.items() %}
  {% set count = audit.findings|selectattr("severity", "eq", severity)|list|length %}
  {{ tile(count, formatting.SEVERITY_NOUNS[severity] ~ ("" if count == 1 else "s"), severity_chip.tone if count else none) }}
  {% endfor %}
</div>

<h2>Scope</h2>
<dl class="card facts">
  {% call fact("Standards") %}
  {% for standard in scope %}
  <p><b>{{ standard.code }}</b> · {{ [standard.title, standard.version]|select|join(" · ") }}</p>
  {% else %}
  <p class="secondary">None in scope</p>
  {% endfor %}
  {% endcall %}
  {% call fact("Lead auditor") %}{{ lead_name }}{% endcall %}
  {% call fact("Dates") %}{{ self.subtitle() }}{% endcall %}
  {% if not is_draft %}
  {% call fact("Closed") %}{{ audit.closed_at|instant }} by {{ context.get_name(audit.closed_by) }}{% endcall %}
  {% endif %}
</dl>

<h2>Auditor’s conclusion</h2>
<div class="card">
  {{ text(audit.conclusion, "The conclusion is given when the audit is closed." if is_draft else "No conclusion was given.") }}
</div>

<h2>Checklist coverage</h2>
{% include "audit_checklist.html" %}

<h2>Findings</h2>
{% include "audit_findings.html" %}

<h2>Meetings</h2>
{% for meeting in audit.meetings %}
<section class="card">
  <div class="heading">
    <h3>{{ meeting.type.label }}</h3>
    <span class="secondary">{{ meeting.scheduled_at|instant if meeting.scheduled_at else "No date set" }}</span>
    <span class="end">{{ chip("Held", "success") if meeting.done else chip("Not held", "neutral") }}</span>
  </div>
  {% if meeting.attendee_ids %}
  <h4>Attendees ({{ meeting.attendee_ids|length }})</h4>
  <p>{% for name in context.list_sorted_names(meeting.attendee_ids) %}<bdi>{{ name }}</bdi>{{ ", " if not loop.last }}{% endfor %}</p>
  {% endif %}
  {% if meeting.agenda %}<h4>Agenda</h4>{{ text(meeting.agenda) }}{% endif %}
  {% if meeting.minutes or meeting.done %}<h4>Minutes</h4>{{ text(meeting.minutes, "None recorded.") }}{% endif %}
</section>
{% endfor %}

{% if not is_draft %}{{ signatures(lead_name ~ ", lead auditor") }}{% endif %}
{% endblock %}
