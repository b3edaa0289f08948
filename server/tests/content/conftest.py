import shutil

import pytest

from montsaya.content.seed import SEED_DIRECTORY, seed_content


@pytest.fixture
def run_seed(app):
    def seed_directory(directory=SEED_DIRECTORY):
        with app.app_context():
            return seed_content(directory)

    return seed_directory


@pytest.fixture
def seeded_content(run_seed):
    run_seed()


@pytest.fixture
def seed_copy(tmp_path):
    """A copy of the seed directory that a test may change."""
    return shutil.copytree(SEED_DIRECTORY, tmp_path / "seed")
