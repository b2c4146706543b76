"""Renders one template as a subject, a plain-text part and an HTML part."""

from jinja2 import Environment, PackageLoader, StrictUndefined

from dawam.core.enums import Language
from dawam.gateways.mail import MailMessage

text_environment = Environment(
    loader=PackageLoader("dawam.features.mail"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
html_environment = text_environment.overlay(autoescape=True)


def render_mail(
    template_name: str, language: Language, recipient: str, /, **values: object
) -> MailMessage:
    """Render `templates/<template_name>.<language>.jinja`, which starts with `extends layout`.

    Its blocks are `subject`, `body`, `link_label` and `footnote`. The layouts show the values
    `code` and `link` if they are given.
    """
    file_name = f"{template_name}.{language}.jinja"
    values = {"language": language, **values}
    text_template = text_environment.get_template(file_name)
    return MailMessage(
        recipient=recipient,
        subject="".join(text_template.blocks["subject"](text_template.new_context(values))),
        text=text_template.render(values, layout="layout.txt.jinja"),
        html=html_environment.get_template(file_name).render(values, layout="layout.html.jinja"),
    )
