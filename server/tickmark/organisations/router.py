from tickmark.activity.service import update_record
from tickmark.organisations import service
from tickmark.organisations.access import CurrentCaller, OrganisationAccess
from tickmark.organisations.permissions import Action
from tickmark.organisations.schemas import (
    OrganisationCreate,
    OrganisationRecord,
    OrganisationSummary,
    OrganisationUpdate,
)
from tickmark.routing import create_router
from tickmark.settings import AppSettings

router = create_router("organisations")


@router.get("/orgs")
def list_organisations(caller: CurrentCaller) -> list[OrganisationSummary]:
    return service.list_organisations(caller)


@router.post("/orgs", status_code=201)
def create_organisation(caller: CurrentCaller, body: OrganisationCreate) -> OrganisationSummary:
    return service.summarise_organisation(service.create_organisation(caller, body))


@router.patch("/orgs/{id}")
def update_organisation(access: OrganisationAccess, body: OrganisationUpdate) -> OrganisationRecord:
    access.require_permission(Action.MANAGE_ORGANISATION)
    update_record(access, access.organisation, body.get_new_values(), body.base_values)
    return OrganisationRecord.model_validate(access.organisation)


@router.delete("/orgs/{id}", status_code=204)
def delete_organisation(access: OrganisationAccess, settings: AppSettings) -> None:
    access.require_permission(Action.MANAGE_ORGANISATION)
    service.delete_organisation(access, settings.storage_directory)
