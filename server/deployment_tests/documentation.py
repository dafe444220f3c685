"""Read the deployment's commands from docs/server.md, so that the tests run what it says."""

import re
import shlex
from collections.abc import Mapping

from tests.workers import SERVER_DIRECTORY

DOCUMENT_PATH = SERVER_DIRECTORY.parent / "docs" / "server.md"


def read_code_lines(language: str) -> list[str]:
    """Return the lines of the `language` blocks between "Deployment" and the next heading."""
    section = DOCUMENT_PATH.read_text().partition("\n## Deployment\n")[2].partition("\n##")[0]
    blocks = re.findall(rf"^```{language}\n(.*?)^```", section, re.MULTILINE | re.DOTALL)
    return "".join(blocks).replace("\\\n", "").splitlines()


def read_command(keyword: str) -> list[str]:
    """Return the arguments of the only shell command that contains `keyword`."""
    [line] = [line for line in read_code_lines("sh") if keyword in line]
    return shlex.split(line)


def read_exported_variables(replacements: Mapping[str, str]) -> dict[str, str]:
    lines = [line for line in read_code_lines("sh") if line.startswith("export ")]
    assignments = shlex.split(apply_replacements("\n".join(lines), replacements), comments=True)
    return dict(word.split("=", 1) for word in assignments if word != "export")


def apply_replacements(text: str, replacements: Mapping[str, str]) -> str:
    for original, replacement in replacements.items():
        if original not in text:
            raise ValueError(f"Expected {original!r} in:\n{text}")
        text = text.replace(original, replacement)
    return text
