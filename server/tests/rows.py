from sqlalchemy import func, select

from montsaya.extensions import db


def count_rows(app, model_or_table):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model_or_table))
