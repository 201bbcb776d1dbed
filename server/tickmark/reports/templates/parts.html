{% macro chip(label, tone) %}<span class="chip {{ tone }}">{{ label }}</span>{% endmacro %}

{% macro tile(value, label, tone=none) %}
<div class="tile{% if tone %} tinted {{ tone }}{% endif %}"><b>{{ value }}</b>{{ label }}</div>
{% endmacro %}

{% macro fact(label) %}<div><dt>{{ label }}</dt><dd>{{ caller() }}</dd></div>{% endmacro %}

{% macro bar(percent) %}<div class="bar"><div style="width: {{ percent or 0 }}%"></div></div>{% endmacro %}

{% macro bar_row(label, percent, figure) %}
<tr><td style="width: 26%">{{ label }}</td><td>{{ bar(percent) }}</td><td class="number" style="width: 19%"><b>{{ figure }}</b></td></tr>
{% endmacro %}

{# Users' text, with its line breaks and its own writing direction. #}
{% macro text(value, fallback="") %}
{% if value %}<p class="text" dir="auto">{{ value }}</p>{% elif fallback %}<p class="secondary">{{ fallback }}</p>{% endif %}
{% endmacro %}

{% macro signatures(signatory) %}
<div class="signatures"><p>{{ signatory }}</p><p>Date</p></div>
{% endmacro %}
