from sqlalchemy import func, select

from zammour.core.database import db


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))
