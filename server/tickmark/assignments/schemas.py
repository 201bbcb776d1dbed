from datetime import date, datetime
from uuid import UUID

from tickmark.audits.models import MeetingType
from tickmark.schemas import ResponseModel
from tickmark.tasks.models import Priority, TaskStatus


class Assignment(ResponseModel):
    id: UUID
    org_id: UUID


class AssignedTask(Assignment):
    title: str
    due_date: date
    priority: Priority
    status: TaskStatus


class AssignedReview(AssignedTask):
    assignee_name: str


class AssignedMeeting(Assignment):
    audit_id: UUID
    audit_title: str
    type: MeetingType
    scheduled_at: datetime


class AssignedTrainingSession(Assignment):
    topic: str
    date: datetime


class Assignments(ResponseModel):
    tasks: list[AssignedTask]
    reviews: list[AssignedReview]
    meetings: list[AssignedMeeting]
    training_sessions: list[AssignedTrainingSession]
    server_time: datetime
