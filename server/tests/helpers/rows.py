from sqlalchemy import func, select

from zammour.core.database import db


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))
