{% from "parts.html" import bar, text %}

{% macro coverage_cells(requirement_count, checked_count, gap_count) %}
<td class="number">{{ "{:,} of {:,}".format(checked_count, requirement_count) }}</td>
<td class="middle">{{ bar(compute_percent(checked_count, requirement_count)) }}</td>
<td class="number">{{ checked_count - gap_count }}</td>
<td class="number">{% if gap_count %}<span class="chip danger">{{ gap_count }}</span>{% else %}0{% endif %}</td>
{% endmacro %}

{% macro gap_rows(heading, gaps) %}
<tr><th class="group" colspan="3">{{ heading }}</th></tr>
{% for gap in gaps %}
<tr><td><b>{{ gap.requirement_code }}</b></td><td>{{ text(gap.requirement_text) }}</td><td>{{ text(gap.note, "—") }}</td></tr>
{% endfor %}
{% endmacro %}

{% if coverage %}
<table>
  <thead>
    <tr>
      <th>Chapter</th>
      <th class="number" style="width: 17%">Checked</th>
      <th style="width: 15%"></th>
      <th class="number" style="width: 14%">Conforming</th>
      <th class="number" style="width: 10%">Gaps</th>
    </tr>
  </thead>
  <tbody>
    {% for item in coverage %}
    {% if loop.changed(item.standard.id) and scope|length > 1 %}
    <tr><th class="group" colspan="5">{{ item.standard.code }}</th></tr>
    {% endif %}
    <tr>
      <td><b>{{ item.chapter.code }}</b> {{ item.chapter.title }}</td>
      {{ coverage_cells(item.chapter.requirement_count, item.checked_count, item.gaps|length) }}
    </tr>
    {% endfor %}
    <tr class="total"><td>All chapters</td>{{ coverage_cells(requirement_count, checked_count, gap_count) }}</tr>
  </tbody>
</table>
{% else %}
<p class="card secondary">No applicable requirements are in scope.</p>
{% endif %}

{% if gap_count or former_gaps %}
<h2>Gaps by chapter</h2>
<table>
  <thead>
    <tr><th style="width: 14%">Code</th><th>Requirement</th><th style="width: 36%">Auditor’s note</th></tr>
  </thead>
  <tbody>
    {% for item in coverage if item.gaps %}
    {{ gap_rows((item.standard.code ~ " · " if scope|length > 1 else "") ~ item.chapter.code ~ " " ~ item.chapter.title, item.gaps) }}
    {% endfor %}
    {% if former_gaps %}{{ gap_rows("No longer in scope, and not counted", former_gaps) }}{% endif %}
  </tbody>
</table>
{% endif %}
