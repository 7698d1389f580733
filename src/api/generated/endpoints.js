// Generated from server/openapi.json by `npm run api:generate`. Do not edit.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "alerts",
    "auth",
    "staffing",
    "conversations",
    "chat-contacts",
    "checkpoints",
    "clients",
    "company",
    "messages",
    "timesheets",
    "coverage",
    "privacy",
    "documents",
    "health",
    "imports",
    "incidents",
    "leave-requests",
    "live-ops",
    "me",
    "offline-snapshot",
    "message-reports",
    "notifications",
    "reports",
    "routes",
    "scans",
    "shifts",
    "sites",
    "instructions",
    "sync",
    "time-entries",
    "time-zones",
    "tour-runs",
    "users",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        listAlerts: build.query({
            query: (queryArg = {}) => ({
                url: `/alerts`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    type: queryArg["type"],
                    status: queryArg.status,
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    tour_run_id: queryArg.tourRunId,
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                },
            }),
            providesTags: ["alerts"],
        }),
        createAlarm: build.mutation({
            query: (queryArg = {}) => ({
                url: `/alerts`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["alerts"],
        }),
        getAlertOverview: build.query({
            query: () => ({ url: `/alerts/overview` }),
            providesTags: ["alerts"],
        }),
        getAlert: build.query({
            query: (queryArg = {}) => ({ url: `/alerts/${queryArg.alertId}` }),
            providesTags: ["alerts"],
        }),
        updateAlert: build.mutation({
            query: (queryArg = {}) => ({
                url: `/alerts/${queryArg.alertId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["alerts"],
        }),
        acceptInvite: build.mutation({
            query: (queryArg = {}) => ({
                url: `/auth/accept-invite`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        logIn: build.mutation({
            query: (queryArg = {}) => ({
                url: `/auth/login`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        logOut: build.mutation({
            query: () => ({ url: `/auth/logout`, method: "POST" }),
            invalidatesTags: ["auth"],
        }),
        requestMagicLink: build.mutation({
            query: (queryArg = {}) => ({
                url: `/auth/magic-link`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        verifyMagicLink: build.mutation({
            query: (queryArg = {}) => ({
                url: `/auth/magic-link/verify`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        refreshTokens: build.mutation({
            query: () => ({ url: `/auth/refresh`, method: "POST" }),
            invalidatesTags: ["auth"],
        }),
        deleteAvailabilityDay: build.mutation({
            query: (queryArg = {}) => ({
                url: `/availability-days/${queryArg.dayId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["staffing"],
        }),
        unblockUser: build.mutation({
            query: (queryArg = {}) => ({
                url: `/blocked-users/${queryArg.userId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["conversations"],
        }),
        blockUser: build.mutation({
            query: (queryArg = {}) => ({
                url: `/blocked-users/${queryArg.userId}`,
                method: "PUT",
            }),
            invalidatesTags: ["conversations"],
        }),
        listChatContacts: build.query({
            query: (queryArg = {}) => ({
                url: `/chat-contacts`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["chat-contacts"],
        }),
        listCheckpoints: build.query({
            query: (queryArg = {}) => ({
                url: `/checkpoints`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    site_id: queryArg.siteId,
                },
            }),
            providesTags: ["checkpoints"],
        }),
        createCheckpoint: build.mutation({
            query: (queryArg = {}) => ({
                url: `/checkpoints`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["checkpoints"],
        }),
        deleteCheckpoint: build.mutation({
            query: (queryArg = {}) => ({
                url: `/checkpoints/${queryArg.checkpointId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["checkpoints"],
        }),
        getCheckpoint: build.query({
            query: (queryArg = {}) => ({
                url: `/checkpoints/${queryArg.checkpointId}`,
            }),
            providesTags: ["checkpoints"],
        }),
        updateCheckpoint: build.mutation({
            query: (queryArg = {}) => ({
                url: `/checkpoints/${queryArg.checkpointId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["checkpoints"],
        }),
        replaceQrCode: build.mutation({
            query: (queryArg = {}) => ({
                url: `/checkpoints/${queryArg.checkpointId}/qr-code`,
                method: "POST",
            }),
            invalidatesTags: ["checkpoints"],
        }),
        listClients: build.query({
            query: (queryArg = {}) => ({
                url: `/clients`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    archived: queryArg.archived,
                },
            }),
            providesTags: ["clients"],
        }),
        createClient: build.mutation({
            query: (queryArg = {}) => ({
                url: `/clients`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["clients"],
        }),
        archiveClient: build.mutation({
            query: (queryArg = {}) => ({
                url: `/clients/${queryArg.clientId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["clients"],
        }),
        getClient: build.query({
            query: (queryArg = {}) => ({ url: `/clients/${queryArg.clientId}` }),
            providesTags: ["clients"],
        }),
        updateClient: build.mutation({
            query: (queryArg = {}) => ({
                url: `/clients/${queryArg.clientId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["clients"],
        }),
        getClientArchiveImpact: build.query({
            query: (queryArg = {}) => ({
                url: `/clients/${queryArg.clientId}/archive-impact`,
            }),
            providesTags: ["clients"],
        }),
        getCompany: build.query({
            query: () => ({ url: `/company` }),
            providesTags: ["company"],
        }),
        updateCompany: build.mutation({
            query: (queryArg = {}) => ({
                url: `/company`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["company"],
        }),
        listConversations: build.query({
            query: (queryArg = {}) => ({
                url: `/conversations`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["conversations"],
        }),
        openConversation: build.mutation({
            query: (queryArg = {}) => ({
                url: `/conversations`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["conversations"],
        }),
        getConversation: build.query({
            query: (queryArg = {}) => ({
                url: `/conversations/${queryArg.conversationId}`,
            }),
            providesTags: ["conversations"],
        }),
        listConversationMembers: build.query({
            query: (queryArg = {}) => ({
                url: `/conversations/${queryArg.conversationId}/members`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["chat-contacts"],
        }),
        listMessages: build.query({
            query: (queryArg = {}) => ({
                url: `/conversations/${queryArg.conversationId}/messages`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    after: queryArg.after,
                    before: queryArg.before,
                },
            }),
            providesTags: ["messages"],
        }),
        listCorrectionRequests: build.query({
            query: (queryArg = {}) => ({
                url: `/correction-requests`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    status: queryArg.status,
                },
            }),
            providesTags: ["timesheets"],
        }),
        decideCorrectionRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/correction-requests/${queryArg.correctionRequestId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        listCoverage: build.query({
            query: (queryArg = {}) => ({
                url: `/coverage`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    client_id: queryArg.clientId,
                },
            }),
            providesTags: ["coverage"],
        }),
        getSiteCoverage: build.query({
            query: (queryArg = {}) => ({ url: `/coverage/${queryArg.siteId}` }),
            providesTags: ["coverage"],
        }),
        listDeletionRequests: build.query({
            query: (queryArg = {}) => ({
                url: `/deletion-requests`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["privacy"],
        }),
        listDocuments: build.query({
            query: (queryArg = {}) => ({
                url: `/documents`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    client_id: queryArg.clientId,
                },
            }),
            providesTags: ["documents"],
        }),
        uploadDocument: build.mutation({
            query: (queryArg = {}) => ({
                url: `/documents`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["documents"],
        }),
        deleteDocument: build.mutation({
            query: (queryArg = {}) => ({
                url: `/documents/${queryArg.documentId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["documents"],
        }),
        renameDocument: build.mutation({
            query: (queryArg = {}) => ({
                url: `/documents/${queryArg.documentId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["documents"],
        }),
        downloadDocument: build.query({
            query: (queryArg = {}) => ({
                url: `/documents/${queryArg.documentId}/file`,
            }),
            providesTags: ["documents"],
        }),
        createDocumentUrl: build.mutation({
            query: (queryArg = {}) => ({
                url: `/documents/${queryArg.documentId}/signed-url`,
                method: "POST",
            }),
            invalidatesTags: ["documents"],
        }),
        createFillProposal: build.mutation({
            query: (queryArg = {}) => ({
                url: `/fill-proposals`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
        getFillProposal: build.query({
            query: (queryArg = {}) => ({
                url: `/fill-proposals/${queryArg.proposalId}`,
            }),
            providesTags: ["staffing"],
        }),
        acceptFillProposal: build.mutation({
            query: (queryArg = {}) => ({
                url: `/fill-proposals/${queryArg.proposalId}/accept`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        discardFillProposal: build.mutation({
            query: (queryArg = {}) => ({
                url: `/fill-proposals/${queryArg.proposalId}/discard`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        getHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: ["health"],
        }),
        confirmImport: build.mutation({
            query: (queryArg = {}) => ({
                url: `/imports`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["imports"],
        }),
        downloadImportExport: build.query({
            query: (queryArg = {}) => ({
                url: `/imports/export`,
                params: {
                    kind: queryArg.kind,
                    format: queryArg.format,
                },
            }),
            providesTags: ["imports"],
        }),
        previewImport: build.mutation({
            query: (queryArg = {}) => ({
                url: `/imports/preview`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["imports"],
        }),
        downloadImportTemplate: build.query({
            query: (queryArg = {}) => ({
                url: `/imports/template`,
                params: {
                    kind: queryArg.kind,
                    format: queryArg.format,
                },
            }),
            providesTags: ["imports"],
        }),
        listIncidents: build.query({
            query: (queryArg = {}) => ({
                url: `/incidents`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    status: queryArg.status,
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                },
            }),
            providesTags: ["incidents"],
        }),
        createIncident: build.mutation({
            query: (queryArg = {}) => ({
                url: `/incidents`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["incidents"],
        }),
        getIncident: build.query({
            query: (queryArg = {}) => ({ url: `/incidents/${queryArg.incidentId}` }),
            providesTags: ["incidents"],
        }),
        updateIncident: build.mutation({
            query: (queryArg = {}) => ({
                url: `/incidents/${queryArg.incidentId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["incidents"],
        }),
        uploadIncidentPhoto: build.mutation({
            query: (queryArg = {}) => ({
                url: `/incidents/${queryArg.incidentId}/photos`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["incidents"],
        }),
        downloadIncidentPhoto: build.query({
            query: (queryArg = {}) => ({
                url: `/incidents/${queryArg.incidentId}/photos/${queryArg.photoId}`,
            }),
            providesTags: ["incidents"],
        }),
        downloadIncidentThumbnail: build.query({
            query: (queryArg = {}) => ({
                url: `/incidents/${queryArg.incidentId}/photos/${queryArg.photoId}/thumbnail`,
            }),
            providesTags: ["incidents"],
        }),
        listLeaveRequests: build.query({
            query: (queryArg = {}) => ({
                url: `/leave-requests`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    guard_id: queryArg.guardId,
                    status: queryArg.status,
                    decided: queryArg.decided,
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                },
            }),
            providesTags: ["leave-requests"],
        }),
        createLeaveRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/leave-requests`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["leave-requests"],
        }),
        getPendingLeaveCount: build.query({
            query: () => ({ url: `/leave-requests/pending-count` }),
            providesTags: ["leave-requests"],
        }),
        getLeaveRequest: build.query({
            query: (queryArg = {}) => ({
                url: `/leave-requests/${queryArg.leaveRequestId}`,
            }),
            providesTags: ["leave-requests"],
        }),
        decideLeaveRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/leave-requests/${queryArg.leaveRequestId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["leave-requests"],
        }),
        revokeLeaveApproval: build.mutation({
            query: (queryArg = {}) => ({
                url: `/leave-requests/${queryArg.leaveRequestId}/revoke`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["leave-requests"],
        }),
        withdrawLeaveRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/leave-requests/${queryArg.leaveRequestId}/withdraw`,
                method: "POST",
            }),
            invalidatesTags: ["leave-requests"],
        }),
        deleteLicence: build.mutation({
            query: (queryArg = {}) => ({
                url: `/licences/${queryArg.licenceId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["staffing"],
        }),
        updateLicence: build.mutation({
            query: (queryArg = {}) => ({
                url: `/licences/${queryArg.licenceId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
        getLiveOps: build.query({
            query: () => ({ url: `/live-ops` }),
            providesTags: ["live-ops"],
        }),
        getMe: build.query({
            query: () => ({ url: `/me` }),
            providesTags: ["me"],
        }),
        updateMe: build.mutation({
            query: (queryArg = {}) => ({
                url: `/me`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["me"],
        }),
        getOwnAlarm: build.query({
            query: (queryArg = {}) => ({ url: `/me/alarms/${queryArg.alertId}` }),
            providesTags: ["alerts"],
        }),
        withdrawDeletionRequest: build.mutation({
            query: () => ({ url: `/me/deletion-request`, method: "DELETE" }),
            invalidatesTags: ["privacy"],
        }),
        getOwnDeletionRequest: build.query({
            query: () => ({ url: `/me/deletion-request` }),
            providesTags: ["privacy"],
        }),
        requestDeletion: build.mutation({
            query: () => ({ url: `/me/deletion-request`, method: "POST" }),
            invalidatesTags: ["privacy"],
        }),
        getOfflineSnapshot: build.query({
            query: () => ({ url: `/me/offline-snapshot` }),
            providesTags: ["offline-snapshot"],
        }),
        changePassword: build.mutation({
            query: (queryArg = {}) => ({
                url: `/me/password`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        registerPushToken: build.mutation({
            query: (queryArg = {}) => ({
                url: `/me/push-token`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["auth"],
        }),
        listMessageReports: build.query({
            query: (queryArg = {}) => ({
                url: `/message-reports`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    is_open: queryArg.isOpen,
                },
            }),
            providesTags: ["message-reports"],
        }),
        reportMessage: build.mutation({
            query: (queryArg = {}) => ({
                url: `/message-reports`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["message-reports"],
        }),
        decideMessageReport: build.mutation({
            query: (queryArg = {}) => ({
                url: `/message-reports/${queryArg.reportId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["message-reports"],
        }),
        listNotifications: build.query({
            query: (queryArg = {}) => ({
                url: `/notifications`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["notifications"],
        }),
        markNotificationsRead: build.mutation({
            query: (queryArg = {}) => ({
                url: `/notifications/read`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["notifications"],
        }),
        getUnreadNotificationCount: build.query({
            query: () => ({ url: `/notifications/unread-count` }),
            providesTags: ["notifications"],
        }),
        listOpenShifts: build.query({
            query: () => ({ url: `/open-shifts` }),
            providesTags: ["staffing"],
        }),
        takeOpenShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/open-shifts/${queryArg.shiftId}/take`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        listPayPeriods: build.query({
            query: (queryArg = {}) => ({
                url: `/pay-periods`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["timesheets"],
        }),
        approvePayPeriod: build.mutation({
            query: (queryArg = {}) => ({
                url: `/pay-periods`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        reopenPayPeriod: build.mutation({
            query: (queryArg = {}) => ({
                url: `/pay-periods/${queryArg.payPeriodId}/reopen`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        listReports: build.query({
            query: (queryArg = {}) => ({
                url: `/reports`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    date: queryArg.date,
                    include_superseded: queryArg.includeSuperseded,
                },
            }),
            providesTags: ["reports"],
        }),
        createReport: build.mutation({
            query: (queryArg = {}) => ({
                url: `/reports`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["reports"],
        }),
        downloadReport: build.query({
            query: (queryArg = {}) => ({ url: `/reports/${queryArg.reportId}/file` }),
            providesTags: ["reports"],
        }),
        createReportUrl: build.mutation({
            query: (queryArg = {}) => ({
                url: `/reports/${queryArg.reportId}/signed-url`,
                method: "POST",
            }),
            invalidatesTags: ["reports"],
        }),
        getReviewCounts: build.query({
            query: () => ({ url: `/review-queue/counts` }),
            providesTags: ["timesheets"],
        }),
        listFlaggedEntries: build.query({
            query: (queryArg = {}) => ({
                url: `/review-queue/entries`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["timesheets"],
        }),
        listRejectedItems: build.query({
            query: (queryArg = {}) => ({
                url: `/review-queue/rejected-items`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["timesheets"],
        }),
        applyRejectedItems: build.mutation({
            query: (queryArg = {}) => ({
                url: `/review-queue/rejected-items/apply`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        dismissRejectedItems: build.mutation({
            query: (queryArg = {}) => ({
                url: `/review-queue/rejected-items/dismiss`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        listRoutes: build.query({
            query: (queryArg = {}) => ({
                url: `/routes`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    site_id: queryArg.siteId,
                },
            }),
            providesTags: ["routes"],
        }),
        createRoute: build.mutation({
            query: (queryArg = {}) => ({
                url: `/routes`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["routes"],
        }),
        archiveRoute: build.mutation({
            query: (queryArg = {}) => ({
                url: `/routes/${queryArg.routeId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["routes"],
        }),
        getRoute: build.query({
            query: (queryArg = {}) => ({ url: `/routes/${queryArg.routeId}` }),
            providesTags: ["routes"],
        }),
        updateRoute: build.mutation({
            query: (queryArg = {}) => ({
                url: `/routes/${queryArg.routeId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["routes"],
        }),
        listScans: build.query({
            query: (queryArg = {}) => ({
                url: `/scans`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    tour_run_id: queryArg.tourRunId,
                    checkpoint_id: queryArg.checkpointId,
                    range_start: queryArg.rangeStart,
                    range_end: queryArg.rangeEnd,
                },
            }),
            providesTags: ["scans"],
        }),
        createScan: build.mutation({
            query: (queryArg = {}) => ({
                url: `/scans`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["scans"],
        }),
        getSchedule: build.query({
            query: (queryArg = {}) => ({
                url: `/schedule`,
                params: {
                    week_start: queryArg.weekStart,
                },
            }),
            providesTags: ["shifts"],
        }),
        copyWeek: build.mutation({
            query: (queryArg = {}) => ({
                url: `/schedule/copy`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        publishWeek: build.mutation({
            query: (queryArg = {}) => ({
                url: `/schedule/publish`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        listShiftRequests: build.query({
            query: (queryArg = {}) => ({
                url: `/shift-requests`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    is_undecided: queryArg.isUndecided,
                },
            }),
            providesTags: ["staffing"],
        }),
        createShiftRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shift-requests`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
        decideShiftRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shift-requests/${queryArg.requestId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
        acceptShiftRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shift-requests/${queryArg.requestId}/accept`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        declineShiftRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shift-requests/${queryArg.requestId}/decline`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        withdrawShiftRequest: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shift-requests/${queryArg.requestId}/withdraw`,
                method: "POST",
            }),
            invalidatesTags: ["staffing"],
        }),
        listShifts: build.query({
            query: (queryArg = {}) => ({
                url: `/shifts`,
                params: {
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    guard_id: queryArg.guardId,
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    range_start: queryArg.rangeStart,
                    range_end: queryArg.rangeEnd,
                    status: queryArg.status,
                },
            }),
            providesTags: ["shifts"],
        }),
        createShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        checkShift: build.query({
            query: (queryArg = {}) => ({
                url: `/shifts/check`,
                params: {
                    shift_id: queryArg.shiftId,
                    site_id: queryArg.siteId,
                    guard_id: queryArg.guardId,
                    start_at: queryArg.startAt,
                    end_at: queryArg.endAt,
                },
            }),
            providesTags: ["shifts"],
        }),
        createShiftSeries: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/series`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        deleteShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["shifts"],
        }),
        getShift: build.query({
            query: (queryArg = {}) => ({ url: `/shifts/${queryArg.shiftId}` }),
            providesTags: ["shifts"],
        }),
        updateShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        confirmShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/confirm`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        handOverShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/hand-over`,
                method: "POST",
            }),
            invalidatesTags: ["shifts"],
        }),
        getShiftHistory: build.query({
            query: (queryArg = {}) => ({ url: `/shifts/${queryArg.shiftId}/history` }),
            providesTags: ["shifts"],
        }),
        listReplacements: build.query({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/replacements`,
            }),
            providesTags: ["staffing"],
        }),
        updateShiftSeries: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/series`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        repeatShift: build.mutation({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/series`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["shifts"],
        }),
        listSwapOptions: build.query({
            query: (queryArg = {}) => ({
                url: `/shifts/${queryArg.shiftId}/swap-options`,
            }),
            providesTags: ["staffing"],
        }),
        listSites: build.query({
            query: (queryArg = {}) => ({
                url: `/sites`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    client_id: queryArg.clientId,
                    archived: queryArg.archived,
                },
            }),
            providesTags: ["sites"],
        }),
        createSite: build.mutation({
            query: (queryArg = {}) => ({
                url: `/sites`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["sites"],
        }),
        archiveSite: build.mutation({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["sites"],
        }),
        getSite: build.query({
            query: (queryArg = {}) => ({ url: `/sites/${queryArg.siteId}` }),
            providesTags: ["sites"],
        }),
        updateSite: build.mutation({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["sites"],
        }),
        getSiteArchiveImpact: build.query({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}/archive-impact`,
            }),
            providesTags: ["sites"],
        }),
        listHandoverNotes: build.query({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}/handover-notes`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["instructions"],
        }),
        getSiteInstructions: build.query({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}/instructions`,
            }),
            providesTags: ["instructions"],
        }),
        publishSiteInstructions: build.mutation({
            query: (queryArg = {}) => ({
                url: `/sites/${queryArg.siteId}/instructions`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["instructions"],
        }),
        syncItems: build.mutation({
            query: (queryArg = {}) => ({
                url: `/sync`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["sync"],
        }),
        listTimeEntries: build.query({
            query: (queryArg = {}) => ({
                url: `/time-entries`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    guard_id: queryArg.guardId,
                    shift_id: queryArg.shiftId,
                    site_id: queryArg.siteId,
                    needs_review: queryArg.needsReview,
                    range_start: queryArg.rangeStart,
                    range_end: queryArg.rangeEnd,
                },
            }),
            providesTags: ["time-entries"],
        }),
        createTimeEntry: build.mutation({
            query: (queryArg = {}) => ({
                url: `/time-entries`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["time-entries"],
        }),
        createManualEntry: build.mutation({
            query: (queryArg = {}) => ({
                url: `/time-entries/manual`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        getTimeEntry: build.query({
            query: (queryArg = {}) => ({ url: `/time-entries/${queryArg.timeEntryId}` }),
            providesTags: ["time-entries"],
        }),
        updateTimeEntry: build.mutation({
            query: (queryArg = {}) => ({
                url: `/time-entries/${queryArg.timeEntryId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["timesheets"],
        }),
        acceptTimeEntry: build.mutation({
            query: (queryArg = {}) => ({
                url: `/time-entries/${queryArg.timeEntryId}/accept`,
                method: "POST",
            }),
            invalidatesTags: ["timesheets"],
        }),
        checkOutTimeEntry: build.mutation({
            query: (queryArg = {}) => ({
                url: `/time-entries/${queryArg.timeEntryId}/check-out`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["time-entries"],
        }),
        getTimeRecord: build.query({
            query: (queryArg = {}) => ({
                url: `/time-entries/${queryArg.timeEntryId}/record`,
            }),
            providesTags: ["timesheets"],
        }),
        listTimeZones: build.query({
            query: () => ({ url: `/time-zones` }),
            providesTags: ["time-zones"],
        }),
        getTimesheetOverview: build.query({
            query: (queryArg = {}) => ({
                url: `/timesheets`,
                params: {
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    guard_id: queryArg.guardId,
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                },
            }),
            providesTags: ["timesheets"],
        }),
        exportTimesheets: build.query({
            query: (queryArg = {}) => ({
                url: `/timesheets/export`,
                params: {
                    client_id: queryArg.clientId,
                    site_id: queryArg.siteId,
                    guard_id: queryArg.guardId,
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                    format: queryArg.format,
                    table: queryArg.table,
                },
            }),
            providesTags: ["timesheets"],
        }),
        getGuardTimesheet: build.query({
            query: (queryArg = {}) => ({
                url: `/timesheets/${queryArg.guardId}`,
                params: {
                    from_date: queryArg.fromDate,
                    to_date: queryArg.toDate,
                },
            }),
            providesTags: ["timesheets"],
        }),
        listTourRuns: build.query({
            query: (queryArg = {}) => ({
                url: `/tour-runs`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    site_id: queryArg.siteId,
                    shift_id: queryArg.shiftId,
                    route_id: queryArg.routeId,
                    guard_id: queryArg.guardId,
                    status: queryArg.status,
                    range_start: queryArg.rangeStart,
                    range_end: queryArg.rangeEnd,
                },
            }),
            providesTags: ["tour-runs"],
        }),
        createTourRun: build.mutation({
            query: (queryArg = {}) => ({
                url: `/tour-runs`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["tour-runs"],
        }),
        getTourRun: build.query({
            query: (queryArg = {}) => ({ url: `/tour-runs/${queryArg.tourRunId}` }),
            providesTags: ["tour-runs"],
        }),
        updateTourRun: build.mutation({
            query: (queryArg = {}) => ({
                url: `/tour-runs/${queryArg.tourRunId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["tour-runs"],
        }),
        listUsers: build.query({
            query: (queryArg = {}) => ({
                url: `/users`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                    role: queryArg.role,
                    client_id: queryArg.clientId,
                    active: queryArg.active,
                },
            }),
            providesTags: ["users"],
        }),
        inviteUser: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["users"],
        }),
        deleteUser: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}`,
                method: "DELETE",
            }),
            invalidatesTags: ["privacy", "users"],
        }),
        getUser: build.query({
            query: (queryArg = {}) => ({ url: `/users/${queryArg.userId}` }),
            providesTags: ["users"],
        }),
        updateUser: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}`,
                method: "PATCH",
                body: queryArg.body,
            }),
            invalidatesTags: ["users"],
        }),
        getAvailability: build.query({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/availability`,
            }),
            providesTags: ["staffing"],
        }),
        setAvailability: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/availability`,
                method: "PUT",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
        getDeactivationImpact: build.query({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/deactivation-impact`,
            }),
            providesTags: ["users"],
        }),
        resendInvitation: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/invitation`,
                method: "POST",
            }),
            invalidatesTags: ["users"],
        }),
        listLicences: build.query({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/licences`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["staffing"],
        }),
        createLicence: build.mutation({
            query: (queryArg = {}) => ({
                url: `/users/${queryArg.userId}/licences`,
                method: "POST",
                body: queryArg.body,
            }),
            invalidatesTags: ["staffing"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as endpointsApi };
export const {
    useListAlertsQuery,
    useLazyListAlertsQuery,
    useCreateAlarmMutation,
    useGetAlertOverviewQuery,
    useLazyGetAlertOverviewQuery,
    useGetAlertQuery,
    useLazyGetAlertQuery,
    useUpdateAlertMutation,
    useAcceptInviteMutation,
    useLogInMutation,
    useLogOutMutation,
    useRequestMagicLinkMutation,
    useVerifyMagicLinkMutation,
    useRefreshTokensMutation,
    useDeleteAvailabilityDayMutation,
    useUnblockUserMutation,
    useBlockUserMutation,
    useListChatContactsQuery,
    useLazyListChatContactsQuery,
    useListCheckpointsQuery,
    useLazyListCheckpointsQuery,
    useCreateCheckpointMutation,
    useDeleteCheckpointMutation,
    useGetCheckpointQuery,
    useLazyGetCheckpointQuery,
    useUpdateCheckpointMutation,
    useReplaceQrCodeMutation,
    useListClientsQuery,
    useLazyListClientsQuery,
    useCreateClientMutation,
    useArchiveClientMutation,
    useGetClientQuery,
    useLazyGetClientQuery,
    useUpdateClientMutation,
    useGetClientArchiveImpactQuery,
    useLazyGetClientArchiveImpactQuery,
    useGetCompanyQuery,
    useLazyGetCompanyQuery,
    useUpdateCompanyMutation,
    useListConversationsQuery,
    useLazyListConversationsQuery,
    useOpenConversationMutation,
    useGetConversationQuery,
    useLazyGetConversationQuery,
    useListConversationMembersQuery,
    useLazyListConversationMembersQuery,
    useListMessagesQuery,
    useLazyListMessagesQuery,
    useListCorrectionRequestsQuery,
    useLazyListCorrectionRequestsQuery,
    useDecideCorrectionRequestMutation,
    useListCoverageQuery,
    useLazyListCoverageQuery,
    useGetSiteCoverageQuery,
    useLazyGetSiteCoverageQuery,
    useListDeletionRequestsQuery,
    useLazyListDeletionRequestsQuery,
    useListDocumentsQuery,
    useLazyListDocumentsQuery,
    useUploadDocumentMutation,
    useDeleteDocumentMutation,
    useRenameDocumentMutation,
    useDownloadDocumentQuery,
    useLazyDownloadDocumentQuery,
    useCreateDocumentUrlMutation,
    useCreateFillProposalMutation,
    useGetFillProposalQuery,
    useLazyGetFillProposalQuery,
    useAcceptFillProposalMutation,
    useDiscardFillProposalMutation,
    useGetHealthQuery,
    useLazyGetHealthQuery,
    useConfirmImportMutation,
    useDownloadImportExportQuery,
    useLazyDownloadImportExportQuery,
    usePreviewImportMutation,
    useDownloadImportTemplateQuery,
    useLazyDownloadImportTemplateQuery,
    useListIncidentsQuery,
    useLazyListIncidentsQuery,
    useCreateIncidentMutation,
    useGetIncidentQuery,
    useLazyGetIncidentQuery,
    useUpdateIncidentMutation,
    useUploadIncidentPhotoMutation,
    useDownloadIncidentPhotoQuery,
    useLazyDownloadIncidentPhotoQuery,
    useDownloadIncidentThumbnailQuery,
    useLazyDownloadIncidentThumbnailQuery,
    useListLeaveRequestsQuery,
    useLazyListLeaveRequestsQuery,
    useCreateLeaveRequestMutation,
    useGetPendingLeaveCountQuery,
    useLazyGetPendingLeaveCountQuery,
    useGetLeaveRequestQuery,
    useLazyGetLeaveRequestQuery,
    useDecideLeaveRequestMutation,
    useRevokeLeaveApprovalMutation,
    useWithdrawLeaveRequestMutation,
    useDeleteLicenceMutation,
    useUpdateLicenceMutation,
    useGetLiveOpsQuery,
    useLazyGetLiveOpsQuery,
    useGetMeQuery,
    useLazyGetMeQuery,
    useUpdateMeMutation,
    useGetOwnAlarmQuery,
    useLazyGetOwnAlarmQuery,
    useWithdrawDeletionRequestMutation,
    useGetOwnDeletionRequestQuery,
    useLazyGetOwnDeletionRequestQuery,
    useRequestDeletionMutation,
    useGetOfflineSnapshotQuery,
    useLazyGetOfflineSnapshotQuery,
    useChangePasswordMutation,
    useRegisterPushTokenMutation,
    useListMessageReportsQuery,
    useLazyListMessageReportsQuery,
    useReportMessageMutation,
    useDecideMessageReportMutation,
    useListNotificationsQuery,
    useLazyListNotificationsQuery,
    useMarkNotificationsReadMutation,
    useGetUnreadNotificationCountQuery,
    useLazyGetUnreadNotificationCountQuery,
    useListOpenShiftsQuery,
    useLazyListOpenShiftsQuery,
    useTakeOpenShiftMutation,
    useListPayPeriodsQuery,
    useLazyListPayPeriodsQuery,
    useApprovePayPeriodMutation,
    useReopenPayPeriodMutation,
    useListReportsQuery,
    useLazyListReportsQuery,
    useCreateReportMutation,
    useDownloadReportQuery,
    useLazyDownloadReportQuery,
    useCreateReportUrlMutation,
    useGetReviewCountsQuery,
    useLazyGetReviewCountsQuery,
    useListFlaggedEntriesQuery,
    useLazyListFlaggedEntriesQuery,
    useListRejectedItemsQuery,
    useLazyListRejectedItemsQuery,
    useApplyRejectedItemsMutation,
    useDismissRejectedItemsMutation,
    useListRoutesQuery,
    useLazyListRoutesQuery,
    useCreateRouteMutation,
    useArchiveRouteMutation,
    useGetRouteQuery,
    useLazyGetRouteQuery,
    useUpdateRouteMutation,
    useListScansQuery,
    useLazyListScansQuery,
    useCreateScanMutation,
    useGetScheduleQuery,
    useLazyGetScheduleQuery,
    useCopyWeekMutation,
    usePublishWeekMutation,
    useListShiftRequestsQuery,
    useLazyListShiftRequestsQuery,
    useCreateShiftRequestMutation,
    useDecideShiftRequestMutation,
    useAcceptShiftRequestMutation,
    useDeclineShiftRequestMutation,
    useWithdrawShiftRequestMutation,
    useListShiftsQuery,
    useLazyListShiftsQuery,
    useCreateShiftMutation,
    useCheckShiftQuery,
    useLazyCheckShiftQuery,
    useCreateShiftSeriesMutation,
    useDeleteShiftMutation,
    useGetShiftQuery,
    useLazyGetShiftQuery,
    useUpdateShiftMutation,
    useConfirmShiftMutation,
    useHandOverShiftMutation,
    useGetShiftHistoryQuery,
    useLazyGetShiftHistoryQuery,
    useListReplacementsQuery,
    useLazyListReplacementsQuery,
    useUpdateShiftSeriesMutation,
    useRepeatShiftMutation,
    useListSwapOptionsQuery,
    useLazyListSwapOptionsQuery,
    useListSitesQuery,
    useLazyListSitesQuery,
    useCreateSiteMutation,
    useArchiveSiteMutation,
    useGetSiteQuery,
    useLazyGetSiteQuery,
    useUpdateSiteMutation,
    useGetSiteArchiveImpactQuery,
    useLazyGetSiteArchiveImpactQuery,
    useListHandoverNotesQuery,
    useLazyListHandoverNotesQuery,
    useGetSiteInstructionsQuery,
    useLazyGetSiteInstructionsQuery,
    usePublishSiteInstructionsMutation,
    useSyncItemsMutation,
    useListTimeEntriesQuery,
    useLazyListTimeEntriesQuery,
    useCreateTimeEntryMutation,
    useCreateManualEntryMutation,
    useGetTimeEntryQuery,
    useLazyGetTimeEntryQuery,
    useUpdateTimeEntryMutation,
    useAcceptTimeEntryMutation,
    useCheckOutTimeEntryMutation,
    useGetTimeRecordQuery,
    useLazyGetTimeRecordQuery,
    useListTimeZonesQuery,
    useLazyListTimeZonesQuery,
    useGetTimesheetOverviewQuery,
    useLazyGetTimesheetOverviewQuery,
    useExportTimesheetsQuery,
    useLazyExportTimesheetsQuery,
    useGetGuardTimesheetQuery,
    useLazyGetGuardTimesheetQuery,
    useListTourRunsQuery,
    useLazyListTourRunsQuery,
    useCreateTourRunMutation,
    useGetTourRunQuery,
    useLazyGetTourRunQuery,
    useUpdateTourRunMutation,
    useListUsersQuery,
    useLazyListUsersQuery,
    useInviteUserMutation,
    useDeleteUserMutation,
    useGetUserQuery,
    useLazyGetUserQuery,
    useUpdateUserMutation,
    useGetAvailabilityQuery,
    useLazyGetAvailabilityQuery,
    useSetAvailabilityMutation,
    useGetDeactivationImpactQuery,
    useLazyGetDeactivationImpactQuery,
    useResendInvitationMutation,
    useListLicencesQuery,
    useLazyListLicencesQuery,
    useCreateLicenceMutation,
} = injectedRtkApi;
