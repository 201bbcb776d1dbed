from collections.abc import Iterator
from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context
from jinja2.runtime import Context

from tickmark.progress.service import compute_percent
from tickmark.reports import formatting
from tickmark.reports.context import ReportContext


@pass_context
def _format_instant(template_context: Context, instant: datetime) -> str:
    return formatting.format_instant(instant, template_context["context"].time_zone)


_environment = Environment(
    loader=PackageLoader("tickmark.reports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters |= {
    "date": formatting.format_date,
    "duration": formatting.format_duration,
    "file_size": formatting.format_file_size,
    "instant": _format_instant,
    "percent": formatting.format_percent,
    "quantity": formatting.format_count,
}
_environment.globals |= {"compute_percent": compute_percent, "formatting": formatting}


def generate_html(template_name: str, context: ReportContext, **values: object) -> Iterator[str]:
    return _environment.get_template(template_name).generate(context=context, **values)


def render_html(template_name: str, context: ReportContext, **values: object) -> str:
    return "".join(generate_html(template_name, context, **values))
