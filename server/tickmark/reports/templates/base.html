<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ self.report_type() }}: {{ self.title() }}</title>
<style>
{% include "styles.css" %}

@page {
  @bottom-left {
    content: "{{ self.report_type() }}";
    font: 700 8pt system-ui, sans-serif;
    color: #64748b;
  }
}
{% for name, tone in formatting.TONES.items() %}
.{{ name }} { color: #{{ tone.text }}; background: #{{ tone.background }}; }
{% endfor %}
</style>
</head>
<body>
<header>
  <div class="top">
    <span>{{ context.organisation_name }}</span>
    <span class="brand">
      <svg width="22" height="22" viewBox="0 0 36 36" fill="none" stroke="#f97316" aria-hidden="true">
        <rect x="1" y="1" width="34" height="34" rx="10" stroke-width="2"/>
        <path d="M11 18.5l5 5 9.5-10.5" stroke-width="3.5"/>
      </svg>
      <span><b>Tick</b>mark</span>
    </span>
  </div>
  {# report_type is also written into the style sheet, so it must hold no user's text. #}
  <p class="type">{% block report_type required %}{% endblock %}</p>
  <h1>{% block title required %}{% endblock %}</h1>
  <p class="subtitle">{% block subtitle required %}{% endblock %}</p>
</header>
<main>
{% block content required %}{% endblock %}
</main>
<footer>
  Created by {{ context.author_name }} on {{ context.created_at|instant }}.
  Times are in the {{ context.time_zone|replace("_", " ") }} time zone.
</footer>
</body>
</html>
