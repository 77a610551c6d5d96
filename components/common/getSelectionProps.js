const STATE_ATTRIBUTES = { checkbox: 'aria-checked', radio: 'aria-checked', tab: 'aria-selected' };

/** Returns `role` with the ARIA attribute that expresses selection for that role, if it has one. */
const getSelectionProps = (role, isSelected) =>
  role in STATE_ATTRIBUTES ? { role, [STATE_ATTRIBUTES[role]]: Boolean(isSelected) } : { role };

export default getSelectionProps;
