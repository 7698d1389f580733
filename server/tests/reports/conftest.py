import pytest


@pytest.fixture
def client_user(company):
    return company.client_user
