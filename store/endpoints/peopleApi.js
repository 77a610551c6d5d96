import { api, definePagedQuery } from '../api';

// The server may spend 20 seconds on a file, after the upload and a wait for a free reader.
const BULK_REQUEST_TIMEOUT_MS = 120_000;

const MEMBERSHIP_TAGS = [
  'Me',
  'MyStatus',
  'Roster',
  'Summary',
  'People',
  'Groups',
  'Records',
  'Reading',
  'PersonReadings',
];

/** Defines a mutation that invalidates every result that names or counts people or groups. */
export const defineMembershipMutation = (builder, query) =>
  builder.mutation({ query, invalidatesTags: (_result, error) => (error ? [] : MEMBERSHIP_TAGS) });

const createImportRequest = ({ bytes, ...params }) => ({
  method: 'post',
  url: '/people/import',
  params,
  data: bytes,
  headers: { 'Content-Type': 'application/octet-stream' },
  timeout: BULK_REQUEST_TIMEOUT_MS,
});

export const peopleApi = api.injectEndpoints({
  endpoints: (builder) => ({
    /** @see {import('../../services/apiTypes').operations['listPeople']} */
    getPeople: definePagedQuery(builder, { url: '/people', providesTags: ['People'] }),
    /** @see {import('../../services/apiTypes').operations['getPeopleCounts']} */
    getPeopleCounts: builder.query({
      query: () => ({ url: '/people/counts' }),
      providesTags: ['People'],
    }),
    /** @see {import('../../services/apiTypes').operations['getPerson']} */
    getPerson: builder.query({
      query: (id) => ({ url: `/people/${id}` }),
      providesTags: ['People'],
    }),
    /** @see {import('../../services/apiTypes').operations['createPerson']} */
    createPerson: defineMembershipMutation(builder, (data) => ({
      method: 'post',
      url: '/people',
      data,
    })),
    /** @see {import('../../services/apiTypes').operations['updatePerson']} */
    updatePerson: defineMembershipMutation(builder, ({ id, ...data }) => ({
      method: 'patch',
      url: `/people/${id}`,
      data,
    })),
    /** @see {import('../../services/apiTypes').operations['createInvitation']} */
    createInvitation: defineMembershipMutation(builder, (data) => ({
      method: 'post',
      url: '/invitations',
      data,
    })),
    /** @see {import('../../services/apiTypes').operations['createInvitations']} */
    createInvitations: defineMembershipMutation(builder, () => ({
      method: 'post',
      url: '/invitations/bulk',
      timeout: BULK_REQUEST_TIMEOUT_MS,
    })),
    /** @see {import('../../services/apiTypes').operations['revokeInvitation']} */
    revokeInvitation: defineMembershipMutation(builder, (id) => ({
      method: 'delete',
      url: `/invitations/${id}`,
    })),
    /** @see {import('../../services/apiTypes').operations['importPeople']} */
    previewImport: builder.mutation({
      query: (options) => createImportRequest({ ...options, dryRun: true }),
    }),
    /** @see {import('../../services/apiTypes').operations['importPeople']} */
    importPeople: defineMembershipMutation(builder, ({ measurementWeekdays, ...options }) =>
      createImportRequest({ ...options, measurementWeekdays: measurementWeekdays.join() }),
    ),
  }),
});

export const {
  useGetPeopleInfiniteQuery,
  useGetPeopleCountsQuery,
  useGetPersonQuery,
  useCreatePersonMutation,
  useUpdatePersonMutation,
  useCreateInvitationMutation,
  useCreateInvitationsMutation,
  useRevokeInvitationMutation,
  usePreviewImportMutation,
  useImportPeopleMutation,
} = peopleApi;
