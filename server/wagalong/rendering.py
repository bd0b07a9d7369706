from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

APP_SCHEME = "wagalong"
# A page's address holds a code, so it is neither cached nor passed on as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

templates = Environment(
    loader=PackageLoader("wagalong"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def build_app_link(route: str) -> str:
    return f"{APP_SCHEME}://{route}"


def render_template(template_name: str, **values: object) -> str:
    return templates.get_template(template_name).render(values)


def render_page(template_name: str, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **values), status_code, PAGE_HEADERS)
