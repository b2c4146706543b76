import pytest
from jinja2 import ChoiceLoader, DictLoader

from dawam.core.enums import Language
from dawam.features.mail import rendering

TEMPLATE = """{% extends layout %}
{% block subject %}Welcome to {{ school_name }}{% endblock %}
{% block body %}
Hello from {{ school_name }}.

Second paragraph.
{% endblock %}
{% block link_label %}Open{% endblock %}
{% block footnote %}Footnote.{% endblock %}
"""


@pytest.fixture(autouse=True)
def _add_templates(monkeypatch):
    templates = DictLoader({"welcome.ar.jinja": TEMPLATE, "welcome.en.jinja": TEMPLATE})
    for environment in (rendering.text_environment, rendering.html_environment):
        monkeypatch.setattr(environment, "loader", ChoiceLoader([templates, environment.loader]))


def render_welcome(language=Language.EN, school_name="Noor", **values):
    return rendering.render_mail(
        "welcome", language, "a@school.example", school_name=school_name, **values
    )


def test_text_part_holds_the_body_code_and_link():
    message = render_welcome(code="ABCD", link="dawam://activate")

    assert message.text == (
        "Hello from Noor.\n\nSecond paragraph.\n\nABCD\n\nOpen: dawam://activate\n\n"
        "Footnote.\n\nDawam"
    )


def test_html_part_escapes_values_once():
    html = render_welcome(school_name="<b>A&B</b>").html

    assert "<p>Hello from &lt;b&gt;A&amp;B&lt;/b&gt;.</p>" in html
    assert "<b>" not in html


def test_subject_is_not_escaped():
    assert render_welcome(school_name="A&B").subject == "Welcome to A&B"


@pytest.mark.parametrize(("language", "expected"), [(Language.AR, "rtl"), (Language.EN, "ltr")])
def test_html_direction_follows_the_language(language, expected):
    assert f'<div dir="{expected}"' in render_welcome(language).html
