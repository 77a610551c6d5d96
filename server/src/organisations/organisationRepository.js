import { aliasColumns, toRow } from '../database/rows.js';

const ORGANISATION_COLUMNS = aliasColumns('organisations', [
  'id',
  'name',
  'type',
  'feverThresholdC',
  'timezone',
  'isPersonal',
  'createdAt',
]);

export function createOrganisationRepository(database) {
  const selectOrganisation = (id) => database('organisations').where({ id });

  return {
    findById: (id) => selectOrganisation(id).first(ORGANISATION_COLUMNS),
    lockById: (id) => selectOrganisation(id).forUpdate().first(ORGANISATION_COLUMNS),
    insert: (organisation) => database('organisations').insert(toRow(organisation)),
    update: (id, changes) => selectOrganisation(id).update(toRow(changes)),
    /** Cascades to all of the organisation's rows except readings and their revisions. */
    deleteById: (id) => selectOrganisation(id).delete(),
  };
}
