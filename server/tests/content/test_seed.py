import pytest

from tests.content.samples import get_ids, get_record, put_record


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text))


def test_seed_command_reports_no_change_on_second_run(app):
    app.test_cli_runner().invoke(args=["seed"])

    result = app.test_cli_runner().invoke(args=["seed"])

    assert result.output == "Seeded the content: 0 records added or updated.\n"


def test_seed_updates_record_that_no_editor_changed(seeded_content, seed_copy, run_seed, user):
    replace_text(seed_copy / "ingredients.csv", "salt,Salt,", "salt,Fine salt,")

    run_seed(seed_copy)

    salt = get_record(user, "/ingredients", "salt")
    assert (salt["nameEn"], salt["version"]) == ("Fine salt", 2)


def test_seed_keeps_editor_change(seeded_content, run_seed, editor):
    put_record(editor, "ingredients", get_record(editor, "/ingredients", "salt"), nameEn="Sea salt")

    run_seed()

    assert get_record(editor, "/ingredients", "salt")["nameEn"] == "Sea salt"


def test_seed_keeps_record_archived(seeded_content, run_seed, editor):
    editor.client.post("/editor/standards/gb-200-07-01/archive")

    run_seed()

    assert "gb-200-07-01" not in get_ids(editor.client.get("/standards"))


def test_seed_keeps_editor_chapter_order(seeded_content, run_seed, editor):
    reversed_ids = get_ids(editor.client.get("/chapters"))[::-1]
    editor.client.put("/editor/chapters/order", json={"ids": reversed_ids})

    run_seed()

    assert get_ids(editor.client.get("/chapters")) == reversed_ids


def test_seed_names_invalid_row_and_stores_nothing(seed_copy, run_seed, user):
    replace_text(seed_copy / "preservatives.csv", "0.7464", "74.64")

    with pytest.raises(ValueError, match=r"Invalid Preservative 'potassium_sorbate'.*acidFactor"):
        run_seed(seed_copy)

    assert user.client.get("/ingredients").json == []


def test_seed_joins_both_languages_of_guide_page(seed_copy, run_seed, user):
    for language, text in {"my": "# စမ်း\n\nစာ\n", "en": "# Trial\n\nText\n"}.items():
        (seed_copy / "guide" / language).mkdir(parents=True, exist_ok=True)
        (seed_copy / "guide" / language / "99-trial.md").write_text(text)

    run_seed(seed_copy)

    page = get_record(user, "/guide", "trial")
    texts = [page["titleMy"], page["bodyMy"], page["titleEn"], page["bodyEn"]]
    assert texts == ["စမ်း", "စာ", "Trial", "Text"]


def test_seed_adds_no_supplier(seeded_content, user):
    assert user.client.get("/suppliers").json == []
