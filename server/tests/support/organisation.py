"""Builds an organisation's data for a test."""

from datetime import timedelta
from functools import cached_property
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tests.support.api import generate_email, generate_id, read_json
from tickmark.activity.models import Activity
from tickmark.clock import get_now
from tickmark.members.models import Member
from tickmark.tasks.models import Task


def format_due_date(due_in_days):
    return (get_now().date() + timedelta(days=due_in_days)).isoformat()


class OrganisationFixture:
    """The owner makes every record. The other roles join when a test first uses them."""

    def __init__(self, create_user, engine, owner=None, **fields):
        self.create_user = create_user
        self.engine = engine
        self.owner = owner or create_user()
        body = {"name": "City Lab", "sector": "lab", **fields}
        self.id = read_json(self.owner.post("/orgs", body))["id"]
        self.path = f"/orgs/{self.id}"

    def add_member(self, role):
        user = self.create_user()
        with Session(self.engine) as session, session.begin():
            session.add(Member(id=UUID(user.id), org_id=UUID(self.id), role=role))
        return user

    @cached_property
    def consultant(self):
        return self.add_member("consultant")

    @cached_property
    def auditor(self):
        return self.add_member("auditor")

    @cached_property
    def member(self):
        return self.add_member("member")

    @cached_property
    def standard(self):
        return self.create_standard()

    @cached_property
    def chapter(self):
        return self.create_chapter(self.standard)

    def get_member_path(self, user):
        return f"{self.path}/members/{user.id}"

    def change_role(self, user, role):
        return read_json(self.owner.patch(self.get_member_path(user), {"role": role}))

    def remove_member(self, user):
        read_json(self.owner.delete(self.get_member_path(user)))

    def post_invite(self, email, role="member"):
        return self.owner.post(f"{self.path}/invites", {"email": email, "role": role})

    def create_invite(self, email=None, role="member"):
        return read_json(self.post_invite(email or generate_email(), role))

    def create_standard(self, **fields):
        body = {"template": "custom", "code": "QMS", "title": "Quality", "version": "", **fields}
        return read_json(self.owner.post(f"{self.path}/standards", body))

    def create_chapter(self, standard):
        body = {"code": "1", "title": "General"}
        return read_json(self.owner.post(f"/standards/{standard['id']}/chapters", body))

    def create_requirement(self, code="1.1"):
        body = {"code": code, "text": "Keep records"}
        return read_json(self.owner.post(f"/chapters/{self.chapter['id']}/requirements", body))

    def build_import_rows(self, row_count):
        return [
            {"id": generate_id(), "chapterId": self.chapter["id"], "code": f"R{index}", "text": "T"}
            for index in range(row_count)
        ]

    def post_import(self, rows, **fields):
        body = {"requirements": rows, **fields}
        return self.owner.post(f"/standards/{self.standard['id']}/import", body)

    def import_requirements(self, row_count):
        rows = self.build_import_rows(row_count)
        read_json(self.post_import(rows))
        return [row["id"] for row in rows]

    def read_standard(self):
        return self.owner.read(f"/standards/{self.standard['id']}")

    def build_task_body(self, **fields):
        body = {"title": "Calibrate the balance", "dueDate": format_due_date(7), **fields}
        body["assigneeId"] = fields.get("assigneeId") or self.member.id
        return body

    def post_task(self, headers=None, **fields):
        return self.owner.post(
            f"{self.path}/tasks", self.build_task_body(**fields), headers=headers
        )

    def post_tasks(self, field_sets, headers=None):
        body = {"tasks": [self.build_task_body(**fields) for fields in field_sets]}
        return self.owner.post(f"{self.path}/tasks/batch", body, headers=headers)

    def patch_tasks(self, tasks, **fields):
        """Change `tasks` as an editor who saw them with the values that they hold."""
        targets = [
            {"id": task["id"], "baseValues": {name: task[name] for name in fields}}
            for task in tasks
        ]
        return self.owner.patch(f"{self.path}/tasks/batch", {"tasks": targets, **fields})

    def create_task(self, **fields):
        return read_json(self.post_task(**fields))

    def create_submitted_task(self, **fields):
        task = self.create_task(**fields)
        read_json(self.member.upload(task))
        read_json(self.member.transition(task, "in_progress"))
        return read_json(self.member.transition(task, "submitted"))

    def read_task(self, task):
        return self.owner.read(f"/tasks/{task['id']}")

    def set_task_columns(self, task, **values):
        """Put a task in a state directly, including states that no request can produce."""
        with self.engine.begin() as connection:
            connection.execute(update(Task).where(Task.id == UUID(task["id"])).values(**values))

    def post_training(self, **fields):
        body = {
            "topic": "Spill response",
            "trainerName": "Meera Shah",
            "date": "2030-01-08T08:30:00Z",
            "durationMin": 45,
            **fields,
        }
        return self.owner.post(f"{self.path}/training-sessions", body)

    def create_training(self, **fields):
        return read_json(self.post_training(**fields))

    def mark_attendance(self, training, user, present, **fields):
        path = f"/training-sessions/{training['id']}/attendance/{user.id}"
        return self.owner.send("PUT", path, {"present": present, **fields})

    def list_activity(self, activity_type):
        query = select(Activity).filter_by(org_id=UUID(self.id), activity_type=activity_type)
        with self.engine.connect() as connection:
            return connection.execute(query.order_by(Activity.id)).all()
