from deployment_tests.deployment import Installation

IMPORT_SCRIPT = """
import importlib, pkgutil, shorecall_server

for module in pkgutil.walk_packages(shorecall_server.__path__, "shorecall_server."):
    importlib.import_module(module.name)
"""


def test_development_packages_are_absent(installation: Installation) -> None:
    packages = {path.name for path in installation.directory.glob(".venv/lib/*/site-packages/*")}

    assert packages & {"celery", "pytest"} == {"celery"}


def test_every_module_imports_with_main_packages(installation: Installation) -> None:
    installation.run_command(["poetry", "run", "python", "-c", IMPORT_SCRIPT])
