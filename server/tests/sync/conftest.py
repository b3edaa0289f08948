import pytest

from tests.sync.helpers import LATER, build_change, build_recipe, push_change


@pytest.fixture
def original(user):
    return push_change(user, build_change(build_recipe("Original"), updated_at=LATER))
