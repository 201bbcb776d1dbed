{% from "parts.html" import chip, fact, text %}

{% if task_by_id %}
{% set accepted_count = task_by_id.values()|selectattr("status", "eq", "accepted")|list|length %}
<p class="secondary introduction">
  {{ audit.findings|length|quantity("finding") }}.
  {{ accepted_count }} of {{ task_by_id|length|quantity("corrective task") }} accepted as of {{ context.today|date }}.
</p>
{% endif %}
{% for finding in audit.findings %}
{% set task = task_by_id.get(finding.corrective_task_id) %}
<section class="card unbroken">
  <div class="heading">
    <h3>Finding {{ finding.number }}</h3>
    {{ chip(*formatting.SEVERITY_CHIPS[finding.severity]) }}
    <span class="end secondary">{{ finding.created_at|instant }}</span>
  </div>
  <dl class="facts">
    {% call fact("Requirement") %}<p class="text"><b>{{ finding.requirement_code }}</b> {{ finding.requirement_text }}</p>{% endcall %}
    {% call fact("Found") %}{{ text(finding.description) }}{% endcall %}
    {% if task %}
    {% call fact("Root cause") %}{{ text(task.root_cause, "Not given yet") }}{% endcall %}
    {% call fact("Corrective task") %}
    <div class="heading">
      <p>{{ task.title }}<br><span class="secondary"><bdi>{{ context.get_name(task.assignee_id) }}</bdi> · Due {{ task.due_date|date }}</span></p>
      <span class="end">{% for task_chip in formatting.list_task_chips(task.status, task.due_date, context.today) %} {{ chip(*task_chip) }}{% endfor %}</span>
    </div>
    {% endcall %}
    {% else %}
    {% call fact("Corrective task") %}<p class="secondary">None</p>{% endcall %}
    {% endif %}
  </dl>
</section>
{% else %}
<p class="card secondary">No findings were recorded.</p>
{% endfor %}
