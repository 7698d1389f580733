from tests.support.databases import create_test_database
from tests.support.production import create_environment, run_module


def test_migrations_produce_schema_of_models(app, tmp_path):
    with create_test_database(tmp_path) as url:
        environment = create_environment(app.extensions["dependencies"].config, database_url=url)

        run_module(environment, "flask", "db", "upgrade")
        result = run_module(environment, "flask", "db", "check")

    assert result.returncode == 0, result.stderr
