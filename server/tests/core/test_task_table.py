from flask import current_app

from zammour.app import TASKS


def test_table_lists_every_registered_task():
    task_names = current_app.extensions["celery"].tasks

    assert {task.name for task, _ in TASKS} == {
        name for name in task_names if name.startswith("zammour.")
    }


def test_task_without_interval_is_not_scheduled():
    schedule = current_app.extensions["celery"].conf.beat_schedule

    assert "zammour.push.tasks.send_push" not in schedule
