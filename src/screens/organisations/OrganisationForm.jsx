import OrganisationCreateForm from "../../components/organisations/OrganisationCreateForm";
import OrganisationEditForm from "../../components/organisations/OrganisationEditForm";
import { useSessionState } from "../../store/hooks";
import { selectOrganisation } from "../../store/selectors/organisations";

export default function OrganisationForm({ route }) {
  const organisation = useSessionState(selectOrganisation);
  if (!route.params?.isEditing) return <OrganisationCreateForm />;
  return organisation ? <OrganisationEditForm organisation={organisation} /> : null;
}
