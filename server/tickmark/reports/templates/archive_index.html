{% extends "base.html" %}
{% from "parts.html" import bar, chip, text, tile %}
{% block report_type %}Evidence archive{% endblock %}
{% block title %}{{ plan.standard.code }}{% if plan.chapter %} · {{ plan.chapter }}{% endif %}{% endblock %}
{% block subtitle %}{{ [plan.standard.title, plan.standard.version]|select|join(" · ") }}{% endblock %}

{% block content %}
{% set compliance = compute_compliance(plan.outline) %}
{% set file_count = plan.entries|length - missing_entries|length %}
<div class="tiles">
  {{ tile(compliance.percent|percent, "{:,} of {:,} compliant".format(compliance.compliant_count, compliance.applicable_count)) }}
  {{ tile("{:,}".format(file_count), "Accepted file" if file_count == 1 else "Accepted files") }}
  {{ tile("{:,} of {:,}".format(plan.entries_by_requirement_id.values()|select|list|length, plan.entries_by_requirement_id|length), "Requirements with evidence") }}
</div>

{% if missing_entries %}
<div class="callout danger">
  <b>{{ missing_entries|length|quantity("file") }} missing from the server’s storage, and so from this archive:</b>
  <ul>{% for entry in missing_entries %}<li>{{ entry.path }}</li>{% endfor %}</ul>
</div>
{% endif %}
<p class="callout neutral">
  Extract the whole archive first, so that the links work. To confirm that no file has changed since
  it was uploaded, run <code>sha256sum -c SHA256SUMS</code> in this folder.
</p>

{% if plan.outline|length > 1 %}
<h2>Chapters</h2>
<table>
  <tr><th>Chapter</th><th class="number" style="width: 18%">Compliant</th><th style="width: 20%"></th></tr>
  {% for section in plan.outline %}
  {% set figures = compute_compliance([section]) %}
  <tr>
    <td><a href="#chapter-{{ loop.index }}">{{ section.chapter }}</a></td>
    <td class="number">{{ "{:,} of {:,}".format(figures.compliant_count, figures.applicable_count) }}</td>
    <td class="middle">{{ bar(figures.percent) }}</td>
  </tr>
  {% endfor %}
</table>
{% endif %}

{% for section in plan.outline %}
<h2 id="chapter-{{ loop.index }}">{{ section.chapter }}</h2>
{% for item in section.items %}
{% set entries = plan.entries_by_requirement_id[item.requirement.id] %}
<section class="card unbroken">
<div class="heading"><b>{{ item.requirement.code }}</b><span class="end">{{ chip(*formatting.REQUIREMENT_CHIPS[item.status]) }}</span></div>
{{ text(item.requirement.text) }}
{% if not item.requirement.applicable %}
<p class="secondary text">Reason: {{ item.requirement.not_applicable_reason }}</p>
{% elif not entries %}
<p class="secondary">No accepted evidence.</p>
{% endif %}
{% if entries %}
<table class="files">
<tr><th style="width: 50%">File</th><th>Uploaded by</th><th>Accepted by</th></tr>
{% for entry in entries %}
{% set evidence = entry.evidence %}
<tr>
<td>
{% if entry.path in missing_paths %}
<b>{{ evidence.file_name }}</b> {{ chip("Missing from storage", "danger") }}
{% else %}
<a href="{{ entry.path|urlencode }}">{{ evidence.file_name }}</a>
{% endif %}
<p class="secondary">{{ evidence.size_bytes|file_size }} · {{ evidence.task_title }}</p>
</td>
<td>{{ context.get_name(evidence.uploaded_by) }}<p class="secondary">{{ evidence.uploaded_at|instant }}</p></td>
<td>{{ context.get_name(evidence.accepted_by) }}<p class="secondary">{{ evidence.accepted_at|instant }}</p></td>
</tr>
{% endfor %}
</table>
{% endif %}
</section>
{% else %}
<p class="card secondary">This chapter has no requirements.</p>
{% endfor %}
{% endfor %}
{% endblock %}
