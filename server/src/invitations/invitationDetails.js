const ROLE_LABELS = {
  member: 'Member',
  groupAdmin: 'Group administrator',
  chiefAdmin: 'Chief administrator',
};

/** Returns the labelled facts that the invitation email and page both show. */
export function listInvitationDetails({ orgName, groupName, role, email }) {
  return [
    { label: 'Organisation', value: orgName },
    { label: 'Group', value: groupName },
    { label: 'Role', value: ROLE_LABELS[role] },
    { label: 'Email', value: email },
  ].filter(({ value }) => value);
}
