// Generated from server/openapi.json by `npm run api:generate`. Do not edit.
export interface paths {
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists alerts, newest first. The dates are company-local and both are included. */
        get: operations["list_alerts"];
        put?: never;
        /** Raises an alarm. The server raises every other type of alert itself. */
        post: operations["create_alarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alert Overview */
        get: operations["get_alert_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{alert_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Alert */
        get: operations["get_alert"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Acknowledges or closes an alert, or changes its note. The first acknowledgement wins. */
        patch: operations["update_alert"];
        trace?: never;
    };
    "/auth/accept-invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Invite */
        post: operations["accept_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In */
        post: operations["log_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log Out */
        post: operations["log_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a sign-in link. The response is the same whether or not the account exists. */
        post: operations["request_magic_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Magic Link */
        post: operations["verify_magic_link"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges the refresh token, sent as the bearer token, for a new pair. */
        post: operations["refresh_tokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/availability-days/{day_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Availability Day */
        delete: operations["delete_availability_day"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocked-users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Stops one-to-one messages in both directions. Groups are not affected. */
        put: operations["block_user"];
        post?: never;
        /** Unblock User */
        delete: operations["unblock_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Chat Contacts */
        get: operations["list_chat_contacts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkpoints": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Checkpoints */
        get: operations["list_checkpoints"];
        put?: never;
        /** Create Checkpoint */
        post: operations["create_checkpoint"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkpoints/{checkpoint_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Checkpoint */
        get: operations["get_checkpoint"];
        put?: never;
        post?: never;
        /** Deletes a checkpoint, or deactivates it if a route has used it. */
        delete: operations["delete_checkpoint"];
        options?: never;
        head?: never;
        /** Update Checkpoint */
        patch: operations["update_checkpoint"];
        trace?: never;
    };
    "/checkpoints/{checkpoint_id}/qr-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generates a new QR code. The old one stays valid for scans dated before now. */
        post: operations["replace_qr_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Clients */
        get: operations["list_clients"];
        put?: never;
        /** Create Client */
        post: operations["create_client"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{client_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Client */
        get: operations["get_client"];
        put?: never;
        post?: never;
        /** Archives a client, cancels its future shifts and ends its users' access. */
        delete: operations["archive_client"];
        options?: never;
        head?: never;
        /** Changes a client. `archived: false` restores it. */
        patch: operations["update_client"];
        trace?: never;
    };
    "/clients/{client_id}/archive-impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Client Archive Impact */
        get: operations["get_client_archive_impact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Company */
        get: operations["get_company"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Changes settings. Giving a name and a time zone completes the company's setup. */
        patch: operations["update_company"];
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Conversations */
        get: operations["list_conversations"];
        put?: never;
        /** Answers the caller's one-to-one conversation with `user_id`, also if it exists already. */
        post: operations["open_conversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Conversation */
        get: operations["get_conversation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Conversation Members */
        get: operations["list_conversation_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the newest messages first, unless `after` is given. */
        get: operations["list_messages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correction-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the requests, oldest first. A guard sends one as a `correction_request` sync item. */
        get: operations["list_correction_requests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/correction-requests/{correction_request_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Approval is an audited edit of the entry, or creates the entry. */
        patch: operations["decide_correction_request"];
        trace?: never;
    };
    "/coverage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the sites by name, each with its guards on duty and today's figures. */
        get: operations["list_coverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/coverage/{site_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Adds today's tours and the figures of the last 30 days. */
        get: operations["get_site_coverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deletion-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Deletion Requests */
        get: operations["list_deletion_requests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists documents, the latest first. */
        get: operations["list_documents"];
        put?: never;
        /** Stores a PDF, DOCX, XLSX, JPEG or PNG file, and notifies the client's users. */
        post: operations["upload_document"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{document_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Document */
        delete: operations["delete_document"];
        options?: never;
        head?: never;
        /** Rename Document */
        patch: operations["rename_document"];
        trace?: never;
    };
    "/documents/{document_id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Document */
        get: operations["download_document"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{document_id}/signed-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns a URL of the file that works for 60 seconds without a token. */
        post: operations["create_document_url"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fill-proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts solving for the open shifts that start in the range. Poll until it is `ready`. */
        post: operations["create_fill_proposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fill-proposals/{proposal_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Fill Proposal */
        get: operations["get_fill_proposal"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fill-proposals/{proposal_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Saves the assignments that still pass the rules. The others get the reason `changed`. */
        post: operations["accept_fill_proposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fill-proposals/{proposal_id}/discard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Discard Fill Proposal */
        post: operations["discard_fill_proposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 503 if the database is unreachable or a deadline job has stopped. */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates all new rows of a file or, if any row breaks a rule, none. */
        post: operations["confirm_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the company's active records in the template's columns. */
        get: operations["download_import_export"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports what importing a CSV or XLSX file would do to each row. It stores nothing. */
        post: operations["preview_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a file with only the column names, in the caller's language. */
        get: operations["download_import_template"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists incidents, the latest first. */
        get: operations["list_incidents"];
        put?: never;
        /** Create Incident */
        post: operations["create_incident"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{incident_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Incident */
        get: operations["get_incident"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Sets the status or the note. `released` shows or hides the details for the client. */
        patch: operations["update_incident"];
        trace?: never;
    };
    "/incidents/{incident_id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adds a JPEG, PNG or WebP photo. Sending an `id` again has no further effect. */
        post: operations["upload_incident_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{incident_id}/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Incident Photo */
        get: operations["download_incident_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/incidents/{incident_id}/photos/{photo_id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Incident Thumbnail */
        get: operations["download_incident_thumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Leave Requests */
        get: operations["list_leave_requests"];
        put?: never;
        /** Requests whole local days, both dates included. */
        post: operations["create_leave_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave-requests/pending-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Pending Leave Count */
        get: operations["get_pending_leave_count"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave-requests/{leave_request_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Leave Request */
        get: operations["get_leave_request"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Decides a pending request. Approval unassigns the guard's shifts that have not started. */
        patch: operations["decide_leave_request"];
        trace?: never;
    };
    "/leave-requests/{leave_request_id}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rejects an approved request. The shifts that the approval unassigned stay open. */
        post: operations["revoke_leave_approval"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave-requests/{leave_request_id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw Leave Request */
        post: operations["withdraw_leave_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/licences/{licence_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Licence */
        delete: operations["delete_licence"];
        options?: never;
        head?: never;
        /** Update Licence */
        patch: operations["update_licence"];
        trace?: never;
    };
    "/live-ops": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns what is happening now. The socket event `position:changed` updates `positions`. */
        get: operations["get_live_ops"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Me */
        get: operations["get_me"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Me */
        patch: operations["update_me"];
        trace?: never;
    };
    "/me/alarms/{alert_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Alarm */
        get: operations["get_own_alarm"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Deletion Request */
        get: operations["get_own_deletion_request"];
        put?: never;
        /** Asks the admins to delete the caller's account. */
        post: operations["request_deletion"];
        /** Withdraw Deletion Request */
        delete: operations["withdraw_deletion_request"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/offline-snapshot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns all that a guard needs to work the next 14 days without a connection. */
        get: operations["get_offline_snapshot"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets a new password and signs the user's other devices out. */
        put: operations["change_password"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["register_push_token"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/message-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Message Reports */
        get: operations["list_message_reports"];
        put?: never;
        /** Report Message */
        post: operations["report_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/message-reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** The status `removed` deletes the message's text for everyone. */
        patch: operations["decide_message_report"];
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Notifications */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark Notifications Read */
        post: operations["mark_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Unread Notification Count */
        get: operations["get_unread_notification_count"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/open-shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the open shifts of the next 28 days that raise no conflict and no warning. */
        get: operations["list_open_shifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/open-shifts/{shift_id}/take": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assigns the shift, or reserves it for approval. Every guard but the first gets a 404. */
        post: operations["take_open_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pay-periods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists every approval, reopened ones too, latest period first. */
        get: operations["list_pay_periods"];
        put?: never;
        /** Approves a date range, which locks its time entries. */
        post: operations["approve_pay_period"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pay-periods/{pay_period_id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reopen Pay Period */
        post: operations["reopen_pay_period"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the nightly reports and those that the caller requested, the latest date first. */
        get: operations["list_reports"];
        put?: never;
        /** Generates a report for up to 31 days, by default last night. It is kept for 7 days. */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Report */
        get: operations["download_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/signed-url": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns a URL of the PDF that works for 60 seconds without a token. */
        post: operations["create_report_url"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Review Counts */
        get: operations["get_review_counts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Flagged Entries */
        get: operations["list_flagged_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/rejected-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Rejected Items */
        get: operations["list_rejected_items"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/rejected-items/apply": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Applies the items again, in the order in which they were received. */
        post: operations["apply_rejected_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review-queue/rejected-items/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Removes the items from the queue. Their receipts keep the payloads. */
        post: operations["dismiss_rejected_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Routes */
        get: operations["list_routes"];
        put?: never;
        /** Create Route */
        post: operations["create_route"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes/{route_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Route */
        get: operations["get_route"];
        put?: never;
        post?: never;
        /** Archives a route. Its tours stay in the history. */
        delete: operations["archive_route"];
        options?: never;
        head?: never;
        /** Changes a route. Tours under way keep the revision that they started on. */
        patch: operations["update_route"];
        trace?: never;
    };
    "/scans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists scans, newest first. A guard sees their own. */
        get: operations["list_scans"];
        put?: never;
        /** Records a scan, like the sync item `scan`. A repeat answers 200 with the earlier scan. */
        post: operations["create_scan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers a whole week: its shifts with their warnings, approved leave, sites and guards. */
        get: operations["get_schedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copies the week's shifts that match the filters, as drafts. */
        post: operations["copy_week"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publishes the drafts that start in the week and match the filters. */
        post: operations["publish_week"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shift-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shift Requests */
        get: operations["list_shift_requests"];
        put?: never;
        /** Offers, swaps or calls off a shift. It stays the guard's until a planner changes it. */
        post: operations["create_shift_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shift-requests/{request_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Approval checks the rules again and changes the schedule. A call-off's shift becomes open. */
        patch: operations["decide_shift_request"];
        trace?: never;
    };
    "/shift-requests/{request_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accepts a colleague's offer or swap, which then awaits approval. */
        post: operations["accept_shift_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shift-requests/{request_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Declines a colleague's swap. */
        post: operations["decline_shift_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shift-requests/{request_id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw Shift Request */
        post: operations["withdraw_shift_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Shifts */
        get: operations["list_shifts"];
        put?: never;
        /** Creates a shift. A warning does not block it, and is recorded as overridden. */
        post: operations["create_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the conflict or the warnings that saving this assignment would meet. */
        get: operations["check_shift"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/series": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates a shift, and repeats it on `weekdays` up to and including `until_date`. */
        post: operations["create_shift_series"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shift_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shift */
        get: operations["get_shift"];
        put?: never;
        post?: never;
        /** Deletes a draft that was never published. */
        delete: operations["delete_shift"];
        options?: never;
        head?: never;
        /** Changes a shift. `status` publishes, unpublishes, cancels or restores it. */
        patch: operations["update_shift"];
        trace?: never;
    };
    "/shifts/{shift_id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirms that the guard has seen what changed. */
        post: operations["confirm_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shift_id}/hand-over": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends a started shift now, and answers the open shift created for the remainder. */
        post: operations["hand_over_shift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shift_id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Shift History */
        get: operations["get_shift_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shift_id}/replacements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Ranks the other active guards, the best first. `PATCH /shifts/{id}` assigns one. */
        get: operations["list_replacements"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/{shift_id}/series": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Repeats an existing shift on `weekdays` up to and including `until_date`. */
        post: operations["repeat_shift"];
        delete?: never;
        options?: never;
        head?: never;
        /** Changes or cancels this shift and the following ones of its series. */
        patch: operations["update_shift_series"];
        trace?: never;
    };
    "/shifts/{shift_id}/swap-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Swap Options */
        get: operations["list_swap_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Sites */
        get: operations["list_sites"];
        put?: never;
        /** Create Site */
        post: operations["create_site"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{site_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Site */
        get: operations["get_site"];
        put?: never;
        post?: never;
        /** Archives a site and cancels its future shifts. */
        delete: operations["archive_site"];
        options?: never;
        head?: never;
        /** Changes a site. `archived: false` restores it. */
        patch: operations["update_site"];
        trace?: never;
    };
    "/sites/{site_id}/archive-impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Site Archive Impact */
        get: operations["get_site_archive_impact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{site_id}/handover-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a site's handover notes, the latest first. */
        get: operations["list_handover_notes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{site_id}/instructions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the current version, and who has acknowledged it. */
        get: operations["get_site_instructions"];
        /** Publishes a new version, which every guard of the site acknowledges again. */
        put: operations["publish_site_instructions"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Applies outbox items in order. Sending an item again has no further effect. */
        post: operations["sync_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists time entries, newest first. A guard sees their own. */
        get: operations["list_time_entries"];
        put?: never;
        /** Checks the caller in, like the sync item `check_in`. */
        post: operations["create_time_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-entries/manual": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records a closed entry for the shift's guard. */
        post: operations["create_manual_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-entries/{time_entry_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Time Entry */
        get: operations["get_time_entry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edits or closes an entry. The audit table keeps the original values. */
        patch: operations["update_time_entry"];
        trace?: never;
    };
    "/time-entries/{time_entry_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the review of a flagged entry and keeps its times. */
        post: operations["accept_time_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-entries/{time_entry_id}/check-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Checks the caller out, like the sync item `check_out`. */
        post: operations["check_out_time_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-entries/{time_entry_id}/record": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns an entry with its positions, correction requests and audit rows. */
        get: operations["get_time_record"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists every country's zones on one page, in the caller's language. */
        get: operations["list_time_zones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timesheets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Totals a date range by guard and by site. */
        get: operations["get_timesheet_overview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timesheets/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a CSV or XLSX file. A guard gets their own records. */
        get: operations["export_timesheets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/timesheets/{guard_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one guard's entries and daily totals. */
        get: operations["get_guard_timesheet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tour-runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists tours, newest first. A guard sees their own. */
        get: operations["list_tour_runs"];
        put?: never;
        /** Starts a tour and ends the caller's active one, like the sync item `tour_start`. */
        post: operations["create_tour_run"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tour-runs/{tour_run_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a tour with the scan or skip of each checkpoint. */
        get: operations["get_tour_run"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Ends a tour, like the sync item `tour_end`. A planner can end a guard's tour. */
        patch: operations["update_tour_run"];
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Users */
        get: operations["list_users"];
        put?: never;
        /** Creates a user and mails the invitation. If the mail fails, `invitation_sent_at` is null. */
        post: operations["invite_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get User */
        get: operations["get_user"];
        put?: never;
        post?: never;
        /** Removes the personal data of a user who is deactivated or has requested deletion. */
        delete: operations["delete_user"];
        options?: never;
        head?: never;
        /** Changes a user. A guard who is deactivated or gets another role loses their future shifts. */
        patch: operations["update_user"];
        trace?: never;
    };
    "/users/{user_id}/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Availability */
        get: operations["get_availability"];
        /** Sets one weekday or one date. A date takes precedence over its weekday. */
        put: operations["set_availability"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/deactivation-impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Deactivation Impact */
        get: operations["get_deactivation_impact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/licences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Licences */
        get: operations["list_licences"];
        put?: never;
        /** Create Licence */
        post: operations["create_licence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AffectedShift */
        AffectedShift: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /**
         * AlarmOut
         * @description What the sender of an alarm sees.
         */
        AlarmOut: {
            /** Acknowledged At */
            acknowledged_at: string | null;
            /** Acknowledged By */
            acknowledged_by: string | null;
            /**
             * Acknowledged By Name
             * @default null
             */
            acknowledged_by_name: string | null;
            /** Closed At */
            closed_at: string | null;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** False Alarm At */
            false_alarm_at: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /** Shift Id */
            shift_id: string | null;
            /** Site Id */
            site_id: string | null;
            status: components["schemas"]["AlertStatus"];
            type: components["schemas"]["AlertType"];
        };
        /** AlertCreate */
        AlertCreate: {
            /**
             * Accuracy M
             * @default null
             */
            accuracy_m: number | null;
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            /**
             * Occurred At
             * @default null
             */
            occurred_at: string | null;
            /**
             * Shift Id
             * @default null
             */
            shift_id: string | null;
            /**
             * Type
             * @default alarm
             * @constant
             */
            type: "alarm";
        };
        /** AlertDetail */
        AlertDetail: {
            /** Accuracy M */
            accuracy_m: number | null;
            /** Acknowledged At */
            acknowledged_at: string | null;
            /** Acknowledged By */
            acknowledged_by: string | null;
            /**
             * Acknowledged By Name
             * @default null
             */
            acknowledged_by_name: string | null;
            /** Checkpoint Id */
            checkpoint_id: string | null;
            /** Checkpoint Index */
            checkpoint_index: number | null;
            /**
             * Checkpoint Name
             * @default null
             */
            checkpoint_name: string | null;
            /** Closed At */
            closed_at: string | null;
            /**
             * Company Id
             * Format: uuid
             */
            company_id: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Done Late At */
            done_late_at: string | null;
            /** Due At */
            due_at: string | null;
            /** Escalation Count */
            escalation_count: number;
            /** False Alarm At */
            false_alarm_at: string | null;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Guard Name
             * @default null
             */
            guard_name: string | null;
            /**
             * Guard Phone
             * @default null
             */
            guard_phone: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Is Emergency */
            is_emergency: boolean;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Note */
            note: string | null;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /** @description The guard's latest position until the alert is closed, else the alarm's own */
            position: components["schemas"]["PositionOut"] | null;
            resolution: components["schemas"]["Resolution"] | null;
            /** Resolved At */
            resolved_at: string | null;
            /**
             * Route Name
             * @default null
             */
            route_name: string | null;
            /** Shift Id */
            shift_id: string | null;
            /** Site Id */
            site_id: string | null;
            /**
             * Site Name
             * @default null
             */
            site_name: string | null;
            skip_cause: components["schemas"]["SkipCause"] | null;
            /** Skip Reason */
            skip_reason: string | null;
            status: components["schemas"]["AlertStatus"];
            /** Timeline */
            timeline: components["schemas"]["AlertEvent"][];
            /** Tour Run Id */
            tour_run_id: string | null;
            type: components["schemas"]["AlertType"];
        };
        /** AlertEvent */
        AlertEvent: {
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            type: components["schemas"]["AlertEventType"];
            /** User Name */
            user_name: string | null;
        };
        /**
         * AlertEventType
         * @enum {string}
         */
        AlertEventType: "raised" | "received" | "delivered" | "escalated" | "false_alarm" | "done_late" | "acknowledged" | "resolved" | "closed";
        /** AlertOut */
        AlertOut: {
            /** Accuracy M */
            accuracy_m: number | null;
            /** Acknowledged At */
            acknowledged_at: string | null;
            /** Acknowledged By */
            acknowledged_by: string | null;
            /**
             * Acknowledged By Name
             * @default null
             */
            acknowledged_by_name: string | null;
            /** Checkpoint Id */
            checkpoint_id: string | null;
            /** Checkpoint Index */
            checkpoint_index: number | null;
            /**
             * Checkpoint Name
             * @default null
             */
            checkpoint_name: string | null;
            /** Closed At */
            closed_at: string | null;
            /**
             * Company Id
             * Format: uuid
             */
            company_id: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Done Late At */
            done_late_at: string | null;
            /** Due At */
            due_at: string | null;
            /** Escalation Count */
            escalation_count: number;
            /** False Alarm At */
            false_alarm_at: string | null;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Guard Name
             * @default null
             */
            guard_name: string | null;
            /**
             * Guard Phone
             * @default null
             */
            guard_phone: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Is Emergency */
            is_emergency: boolean;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Note */
            note: string | null;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            resolution: components["schemas"]["Resolution"] | null;
            /** Resolved At */
            resolved_at: string | null;
            /**
             * Route Name
             * @default null
             */
            route_name: string | null;
            /** Shift Id */
            shift_id: string | null;
            /** Site Id */
            site_id: string | null;
            /**
             * Site Name
             * @default null
             */
            site_name: string | null;
            skip_cause: components["schemas"]["SkipCause"] | null;
            /** Skip Reason */
            skip_reason: string | null;
            status: components["schemas"]["AlertStatus"];
            /** Tour Run Id */
            tour_run_id: string | null;
            type: components["schemas"]["AlertType"];
        };
        /** AlertOverview */
        AlertOverview: {
            /**
             * Emergencies
             * @description Unacknowledged, oldest first
             */
            emergencies: components["schemas"]["AlertOut"][];
            /** Open Count */
            open_count: number;
        };
        /** AlertPage */
        AlertPage: {
            /** Items */
            items: components["schemas"]["AlertOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * AlertStatus
         * @enum {string}
         */
        AlertStatus: "open" | "acknowledged" | "closed";
        /**
         * AlertType
         * @enum {string}
         */
        AlertType: "alarm" | "welfare_check" | "skipped_checkpoint" | "late_check_in" | "missed_tour";
        /** AlertUpdate */
        AlertUpdate: {
            /**
             * Note
             * @default null
             */
            note: string | null;
            /** @default null */
            status: components["schemas"]["AlertStatus"] | null;
        };
        /** ArchiveImpact */
        ArchiveImpact: {
            /** Future Shift Count */
            future_shift_count: number;
        };
        /** AvailabilityDayOut */
        AvailabilityDayOut: {
            /** Date */
            date: string | null;
            /** End Time */
            end_time: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Is Available */
            is_available: boolean;
            /** Start Time */
            start_time: string | null;
            /** Weekday */
            weekday: number | null;
        };
        /** AvailabilityDayUpdate */
        AvailabilityDayUpdate: {
            /**
             * Date
             * @default null
             */
            date: string | null;
            /**
             * End Time
             * @description May lie on the next date
             * @default null
             */
            end_time: string | null;
            /** Is Available */
            is_available: boolean;
            /**
             * Start Time
             * @description Null for the whole day
             * @default null
             */
            start_time: string | null;
            /**
             * Weekday
             * @default null
             */
            weekday: number | null;
        };
        /** AvailabilityOut */
        AvailabilityOut: {
            /**
             * Dates
             * @description From today on
             */
            dates: components["schemas"]["AvailabilityDayOut"][];
            /** Guard Name */
            guard_name: string;
            /**
             * Weekdays
             * @description An unlisted weekday is available
             */
            weekdays: components["schemas"]["AvailabilityDayOut"][];
        };
        /** BreakInput */
        BreakInput: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** BreakOut */
        BreakOut: {
            /** End At */
            end_at: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** BreakTimes */
        BreakTimes: {
            /** End At */
            end_at: string | null;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** BulkResultOut */
        BulkResultOut: {
            /** Problems */
            problems: components["schemas"]["ShiftProblemOut"][];
            /**
             * Shift Count
             * @description How many shifts were created or changed
             */
            shift_count: number;
        };
        /**
         * Category
         * @enum {string}
         */
        Category: "alarms" | "alerts" | "shifts" | "leave" | "time_records" | "incidents" | "reports" | "chat" | "staff";
        /** ChatContact */
        ChatContact: {
            /** Full Name */
            full_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
        };
        /** ChatContactPage */
        ChatContactPage: {
            /** Items */
            items: components["schemas"]["ChatContact"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** CheckpointCreate */
        CheckpointCreate: {
            /**
             * Instruction
             * @default null
             */
            instruction: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /**
             * Nfc Uid
             * @default null
             */
            nfc_uid: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** CheckpointOut */
        CheckpointOut: {
            /** Active */
            active: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Instruction */
            instruction: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /** Nfc Uid */
            nfc_uid: string | null;
            /** Qr Code */
            qr_code: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** CheckpointPage */
        CheckpointPage: {
            /** Items */
            items: components["schemas"]["CheckpointOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** CheckpointSkipOut */
        CheckpointSkipOut: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reason */
            reason: string | null;
            /**
             * Skipped At
             * Format: date-time
             */
            skipped_at: string;
        };
        /** CheckpointUpdate */
        CheckpointUpdate: {
            /** Active */
            active?: boolean;
            /**
             * Instruction
             * @default null
             */
            instruction: string | null;
            /** Lat */
            lat?: number;
            /** Lng */
            lng?: number;
            /** Name */
            name?: string;
            /**
             * Nfc Uid
             * @default null
             */
            nfc_uid: string | null;
        };
        /** ClientCreate */
        ClientCreate: {
            /**
             * Auto Release Incidents
             * @default false
             */
            auto_release_incidents: boolean;
            /**
             * Contact Email
             * Format: email
             */
            contact_email: string;
            /**
             * Email Reports
             * @default true
             */
            email_reports: boolean;
            /** Name */
            name: string;
        };
        /**
         * ClientIncident
         * @description An incident as a client user sees it. Until its release it has no description or photos.
         */
        ClientIncident: {
            category: components["schemas"]["IncidentCategory"];
            /** Description */
            description: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: number;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /** Photos */
            photos: string[];
            /** Released */
            released: boolean;
            /** Severity */
            severity: number;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /** Thumbnails */
            thumbnails: string[];
        };
        /** ClientOut */
        ClientOut: {
            /** Archived */
            archived: boolean;
            /** Auto Release Incidents */
            auto_release_incidents: boolean;
            /**
             * Company Id
             * Format: uuid
             */
            company_id: string;
            /** Contact Email */
            contact_email: string;
            /** Email Reports */
            email_reports: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** ClientPage */
        ClientPage: {
            /** Items */
            items: components["schemas"]["ClientOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** ClientUpdate */
        ClientUpdate: {
            /** Archived */
            archived?: boolean;
            /** Auto Release Incidents */
            auto_release_incidents?: boolean;
            /**
             * Contact Email
             * Format: email
             */
            contact_email?: string;
            /** Email Reports */
            email_reports?: boolean;
            /** Name */
            name?: string;
        };
        /** CompanyOut */
        CompanyOut: {
            /** Breaks Paid */
            breaks_paid: boolean;
            /** Control Room Phone */
            control_room_phone: string | null;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * First Weekday
             * @description 0 is Monday, 6 is Sunday
             */
            first_weekday: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            language: components["schemas"]["Language"];
            /** Late Check In Minutes */
            late_check_in_minutes: number;
            /** Minimum Rest Hours */
            minimum_rest_hours: number;
            /** Name */
            name: string;
            /** Open Shifts Need Approval */
            open_shifts_need_approval: boolean;
            /** Setup Completed */
            setup_completed: boolean;
            /** Timezone */
            timezone: string;
            /** Weekly Hour Limit */
            weekly_hour_limit: number;
        };
        /** CompanyUpdate */
        CompanyUpdate: {
            /** Breaks Paid */
            breaks_paid?: boolean;
            /**
             * Control Room Phone
             * @default null
             */
            control_room_phone: string | null;
            /** First Weekday */
            first_weekday?: number;
            language?: components["schemas"]["Language"];
            /** Late Check In Minutes */
            late_check_in_minutes?: number;
            /** Minimum Rest Hours */
            minimum_rest_hours?: number;
            /** Name */
            name?: string;
            /** Open Shifts Need Approval */
            open_shifts_need_approval?: boolean;
            /** Timezone */
            timezone?: string;
            /** Weekly Hour Limit */
            weekly_hour_limit?: number;
        };
        /** ConversationCreate */
        ConversationCreate: {
            /**
             * User Id
             * Format: uuid
             */
            user_id: string;
        };
        /** ConversationOut */
        ConversationOut: {
            /** Can Send */
            can_send: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Is Blocked
             * @description Whether the caller blocks the other user
             */
            is_blocked: boolean;
            last_message: components["schemas"]["MessageOut"] | null;
            /**
             * Others Read Sequence
             * @description The last message that anyone else has read
             */
            others_read_sequence: number;
            /** @description Null in a site's group */
            peer: components["schemas"]["ChatContact"] | null;
            /** Site Id */
            site_id: string | null;
            /**
             * Title
             * @description The name of the site, or of the other user
             */
            title: string;
            /** Unread Count */
            unread_count: number;
        };
        /** ConversationPage */
        ConversationPage: {
            /** Items */
            items: components["schemas"]["ConversationOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** CorrectionDecision */
        CorrectionDecision: {
            /**
             * Decision Reason
             * @default null
             */
            decision_reason: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "approved" | "rejected";
        };
        /** CorrectionOut */
        CorrectionOut: {
            /** Check In At */
            check_in_at: string | null;
            /** Check Out At */
            check_out_at: string | null;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Decided At */
            decided_at: string | null;
            /** Decision Reason */
            decision_reason: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Planned End At
             * Format: date-time
             */
            planned_end_at: string;
            /**
             * Planned Start At
             * Format: date-time
             */
            planned_start_at: string;
            /** Reason */
            reason: string | null;
            /** Recorded Check In At */
            recorded_check_in_at: string | null;
            /** Recorded Check Out At */
            recorded_check_out_at: string | null;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /** Site Name */
            site_name: string;
            status: components["schemas"]["CorrectionStatus"];
            /** Time Entry Id */
            time_entry_id: string | null;
        };
        /** CorrectionPage */
        CorrectionPage: {
            /** Items */
            items: components["schemas"]["CorrectionOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * CorrectionStatus
         * @enum {string}
         */
        CorrectionStatus: "pending" | "approved" | "rejected";
        /** CoverageDay */
        CoverageDay: {
            /** Covered Minutes */
            covered_minutes: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Due Checkpoint Count */
            due_checkpoint_count: number;
            /**
             * Planned Minutes
             * @description For today, up to now
             */
            planned_minutes: number;
            /** Scan Count */
            scan_count: number;
        };
        /** CoverageGuard */
        CoverageGuard: {
            /** Full Name */
            full_name: string;
            /**
             * On Duty Since
             * Format: date-time
             */
            on_duty_since: string;
        };
        /** CoveragePage */
        CoveragePage: {
            /** Items */
            items: components["schemas"]["SiteCoverage"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * CoverageState
         * @enum {string}
         */
        CoverageState: "covered" | "short" | "uncovered" | "no_shift";
        /** CoverageTour */
        CoverageTour: {
            /** Checkpoint Count */
            checkpoint_count: number;
            /** Ended At */
            ended_at: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Next Index */
            next_index: number;
            /** Route Name */
            route_name: string;
            /** Scan Count */
            scan_count: number;
            /** Skipped Indexes */
            skipped_indexes: number[];
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            status: components["schemas"]["TourStatus"];
        };
        /** Credentials */
        Credentials: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /**
         * DateOrder
         * @enum {string}
         */
        DateOrder: "day_first" | "month_first";
        /** DayTotals */
        DayTotals: {
            /** Break Minutes */
            break_minutes: number;
            /**
             * Date
             * Format: date
             */
            date: string;
            leave_type: components["schemas"]["LeaveType"] | null;
            /** Overtime Minutes */
            overtime_minutes: number;
            /** Planned Minutes */
            planned_minutes: number;
            /** Worked Minutes */
            worked_minutes: number;
        };
        /** DeactivationImpact */
        DeactivationImpact: {
            /**
             * Checked In At
             * @description The start of the open time entry
             */
            checked_in_at: string | null;
            /** Future Shift Count */
            future_shift_count: number;
            /** Last Sync At */
            last_sync_at: string | null;
        };
        /** DeletionRequestOut */
        DeletionRequestOut: {
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            user: components["schemas"]["UserOut"];
        };
        /** DeletionRequestPage */
        DeletionRequestPage: {
            /** Items */
            items: components["schemas"]["DeletionRequestOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** DirectIncidentCreate */
        DirectIncidentCreate: {
            /**
             * Accuracy M
             * @default null
             */
            accuracy_m: number | null;
            category: components["schemas"]["IncidentCategory"];
            /** Description */
            description: string;
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            /**
             * Mock Location
             * @default false
             */
            mock_location: boolean;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at?: string;
            /** Severity */
            severity: number;
            /**
             * Shift Id
             * @default null
             */
            shift_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** DocumentOut */
        DocumentOut: {
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /** Content Type */
            content_type: string;
            /** Extension */
            extension: string;
            /** File Name */
            file_name: string;
            /** File Path */
            file_path: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Size Bytes */
            size_bytes: number;
            /** Title */
            title: string;
            /**
             * Uploaded At
             * Format: date-time
             */
            uploaded_at: string;
        };
        /** DocumentPage */
        DocumentPage: {
            /** Items */
            items: components["schemas"]["DocumentOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** DocumentUpdate */
        DocumentUpdate: {
            /** Title */
            title: string;
        };
        /** DocumentUpload */
        DocumentUpload: {
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Title
             * @description By default, the file's name
             * @default null
             */
            title: string | null;
        };
        /**
         * EditAction
         * @enum {string}
         */
        EditAction: "created" | "changed" | "accepted";
        /** EmergencyContact */
        EmergencyContact: {
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
        /**
         * EntryState
         * @description Only a `counted` entry is part of a total.
         * @enum {string}
         */
        EntryState: "counted" | "open" | "correction_pending" | "check_out_unconfirmed";
        /**
         * EntryTimes
         * @description The values of a time entry that an admin can edit.
         */
        EntryTimes: {
            /** Breaks */
            breaks: components["schemas"]["BreakTimes"][];
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            /** Check Out At */
            check_out_at: string | null;
        };
        /** ErrorOut */
        ErrorOut: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
            /** Field Errors */
            field_errors: {
                [key: string]: string[];
            };
            /** Message */
            message: string;
        };
        /**
         * ExportTable
         * @enum {string}
         */
        ExportTable: "entries" | "guard_totals" | "site_totals";
        /** FillProposalCreate */
        FillProposalCreate: {
            /**
             * Range End
             * Format: date-time
             */
            range_end: string;
            /**
             * Range Start
             * Format: date-time
             */
            range_start: string;
        };
        /** FillProposalOut */
        FillProposalOut: {
            /** Entries */
            entries: components["schemas"]["ProposalEntryOut"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Progress
             * @description From 0 to 1
             */
            progress: number;
            /**
             * Range End
             * Format: date-time
             */
            range_end: string;
            /**
             * Range Start
             * Format: date-time
             */
            range_start: string;
            status: components["schemas"]["ProposalStatus"];
        };
        /**
         * FindingCode
         * @enum {string}
         */
        FindingCode: "shift_overlap" | "guard_on_leave" | "short_rest" | "weekly_hours" | "unavailable" | "licence_missing" | "licence_expired";
        /** FindingOut */
        FindingOut: {
            code: components["schemas"]["FindingCode"];
            /** Message */
            message: string;
        };
        /** GuardAlertState */
        GuardAlertState: {
            emergency_contact: components["schemas"]["watchpost__alerts__schemas__EmergencyContact"] | null;
            open_alarm: components["schemas"]["AlarmOut"] | null;
            /**
             * Timers
             * @description Those of the open time entry and of its site
             */
            timers: components["schemas"]["TimerOut"][];
        };
        /**
         * GuardIncident
         * @description An incident as the guard who reported it sees it.
         */
        GuardIncident: {
            /** Accuracy M */
            accuracy_m: number | null;
            category: components["schemas"]["IncidentCategory"];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Description */
            description: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Number */
            number: number;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /** Photos */
            photos: string[];
            /** Severity */
            severity: number;
            /** Shift Id */
            shift_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            status: components["schemas"]["IncidentStatus"];
            /** Thumbnails */
            thumbnails: string[];
        };
        /** GuardPosition */
        GuardPosition: {
            /** Accuracy M */
            accuracy_m: number | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /**
             * Recorded At
             * Format: date-time
             */
            recorded_at: string;
        };
        /** GuardShiftOut */
        GuardShiftOut: {
            /**
             * Changed Fields
             * @description `guard_id` means new to this guard
             */
            changed_fields: string[];
            /** Confirmed At */
            confirmed_at: string | null;
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Needs Confirmation */
            needs_confirmation: boolean;
            /** Notes */
            notes: string | null;
            previous: components["schemas"]["PreviousShiftValues"] | null;
            /** Route Id */
            route_id: string | null;
            /** Route Name */
            route_name: string | null;
            /** Series Id */
            series_id: string | null;
            /** Site Address */
            site_address: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            status: components["schemas"]["ShiftStatus"];
            /**
             * Updated At
             * Format: date-time
             */
            updated_at: string;
        };
        /** GuardTimesheet */
        GuardTimesheet: {
            /** Break Minutes */
            break_minutes: number;
            /**
             * Corrections
             * @description Those that ask for a missing entry
             */
            corrections: components["schemas"]["CorrectionOut"][];
            /** Days */
            days: components["schemas"]["DayTotals"][];
            /** Employee Number */
            employee_number: string | null;
            /** Entries */
            entries: components["schemas"]["TimesheetEntry"][];
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /** Is Locked */
            is_locked: boolean;
            /** Leave Day Count */
            leave_day_count: number;
            /** Missed Shifts */
            missed_shifts: components["schemas"]["MissedShift"][];
            /** Overtime Minutes */
            overtime_minutes: number;
            /** Planned Minutes */
            planned_minutes: number;
            /** Unresolved Count */
            unresolved_count: number;
            /** Worked Minutes */
            worked_minutes: number;
        };
        /** GuardTotals */
        GuardTotals: {
            /** Break Minutes */
            break_minutes: number;
            /** Employee Number */
            employee_number: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /** Leave Day Count */
            leave_day_count: number;
            /** Overtime Minutes */
            overtime_minutes: number;
            /** Planned Minutes */
            planned_minutes: number;
            /** Unresolved Count */
            unresolved_count: number;
            /** Worked Minutes */
            worked_minutes: number;
        };
        /** HandoverNoteOut */
        HandoverNoteOut: {
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Text */
            text: string;
        };
        /** HandoverNotePage */
        HandoverNotePage: {
            /** Items */
            items: components["schemas"]["HandoverNoteOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** HealthOut */
        HealthOut: {
            /** Status */
            status: string;
        };
        /** ImportConfirmation */
        ImportConfirmation: {
            /**
             * @description How to read 01/02/2027. By default, as the file's other dates
             * @default null
             */
            date_order: components["schemas"]["DateOrder"] | null;
            /**
             * File
             * Format: binary
             */
            file: string;
            kind: components["schemas"]["ImportKind"];
            /**
             * Send Invitations
             * @description To the staff that it creates
             * @default false
             */
            send_invitations: boolean;
        };
        /**
         * ImportKind
         * @enum {string}
         */
        ImportKind: "staff" | "sites" | "checkpoints" | "shifts";
        /** ImportPreview */
        ImportPreview: {
            /** Existing Count */
            existing_count: number;
            /** Ignored Columns */
            ignored_columns: string[];
            /** Invalid Count */
            invalid_count: number;
            /**
             * Needs Date Order
             * @description `date_order` would resolve a problem
             */
            needs_date_order: boolean;
            /** New Count */
            new_count: number;
            /**
             * Rows
             * @description Invalid, then warned, new and existing rows
             */
            rows: components["schemas"]["ImportRowOut"][];
            /**
             * Sheet Name
             * @description The worksheet read, if the workbook has several
             */
            sheet_name: string | null;
        };
        /** ImportProblem */
        ImportProblem: {
            /** Code */
            code: string;
            /**
             * Column
             * @description The column's name in the caller's language
             */
            column: string | null;
            /** Message */
            message: string;
            /** Value */
            value: string | null;
        };
        /** ImportResult */
        ImportResult: {
            /** Created Count */
            created_count: number;
            /** Existing Count */
            existing_count: number;
            /**
             * Invitation Count
             * @description The invitations that are now being sent
             */
            invitation_count: number;
        };
        /** ImportRowOut */
        ImportRowOut: {
            /** Details */
            details: string[];
            /** End At */
            end_at: string | null;
            /** Line Number */
            line_number: number;
            /** Problems */
            problems: components["schemas"]["ImportProblem"][];
            /** Start At */
            start_at: string | null;
            status: components["schemas"]["ImportRowStatus"];
            /** Title */
            title: string;
            /** Warnings */
            warnings: string[];
        };
        /**
         * ImportRowStatus
         * @enum {string}
         */
        ImportRowStatus: "invalid" | "new" | "existing";
        /** ImportUpload */
        ImportUpload: {
            /**
             * @description How to read 01/02/2027. By default, as the file's other dates
             * @default null
             */
            date_order: components["schemas"]["DateOrder"] | null;
            /**
             * File
             * Format: binary
             */
            file: string;
            kind: components["schemas"]["ImportKind"];
        };
        /**
         * IncidentCategory
         * @enum {string}
         */
        IncidentCategory: "theft" | "damage" | "intrusion" | "fire" | "medical" | "other";
        /** IncidentOut */
        IncidentOut: {
            /** Accuracy M */
            accuracy_m: number | null;
            /** Admin Note */
            admin_note: string | null;
            category: components["schemas"]["IncidentCategory"];
            /** Client Name */
            client_name: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Description */
            description: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Number */
            number: number;
            /**
             * Occurred At
             * Format: date-time
             */
            occurred_at: string;
            /** Photos */
            photos: string[];
            /**
             * Released
             * @description Whether the client sees the details
             */
            released: boolean;
            /**
             * Released At
             * @description Null if the release is automatic
             */
            released_at: string | null;
            /** Released By */
            released_by: string | null;
            /** Severity */
            severity: number;
            /** Shift Id */
            shift_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            status: components["schemas"]["IncidentStatus"];
            /** Thumbnails */
            thumbnails: string[];
        };
        /** IncidentPage */
        IncidentPage: {
            /** Items */
            items: (components["schemas"]["IncidentOut"] | components["schemas"]["GuardIncident"] | components["schemas"]["ClientIncident"])[];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * IncidentStatus
         * @enum {string}
         */
        IncidentStatus: "open" | "in_review" | "closed";
        /** IncidentUpdate */
        IncidentUpdate: {
            /**
             * Admin Note
             * @default null
             */
            admin_note: string | null;
            /** Released */
            released?: boolean;
            status?: components["schemas"]["IncidentStatus"];
        };
        /** InstructionOut */
        InstructionOut: {
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Emergency Contacts */
            emergency_contacts: components["schemas"]["watchpost__instructions__schemas__EmergencyContact"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Text */
            text: string;
            /** Version */
            version: number;
        };
        /** InstructionOverview */
        InstructionOverview: {
            instruction: components["schemas"]["InstructionOut"] | null;
            /**
             * Readers
             * @description The guards who acknowledged this version or have an upcoming shift at the site
             */
            readers: components["schemas"]["InstructionReader"][];
            /** Site Name */
            site_name: string;
        };
        /** InstructionReader */
        InstructionReader: {
            /** Acknowledged At */
            acknowledged_at: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
        };
        /** InstructionUpdate */
        InstructionUpdate: {
            /** Emergency Contacts */
            emergency_contacts?: components["schemas"]["EmergencyContact"][];
            /**
             * Expected Version
             * @description The version that was edited, or 0 for the first one
             * @default null
             */
            expected_version: number | null;
            /** Text */
            text: string;
        };
        /** InvitationAcceptance */
        InvitationAcceptance: {
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "de" | "es";
        /** LeaveDecision */
        LeaveDecision: {
            /**
             * Decision Reason
             * @default null
             */
            decision_reason: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "approved" | "rejected";
        };
        /** LeaveRequestCreate */
        LeaveRequestCreate: {
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * Reason
             * @default null
             */
            reason: string | null;
            /**
             * To Date
             * Format: date
             */
            to_date: string;
            type: components["schemas"]["LeaveType"];
        };
        /** LeaveRequestOut */
        LeaveRequestOut: {
            /**
             * Affected Shifts
             * @description The shifts that approval would unassign. Empty unless the request is pending
             */
            affected_shifts: components["schemas"]["AffectedShift"][];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Decided At */
            decided_at: string | null;
            /** Decided By */
            decided_by: string | null;
            /**
             * Decided By Name
             * @default null
             */
            decided_by_name: string | null;
            /** Decision Reason */
            decision_reason: string | null;
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reason */
            reason: string | null;
            status: components["schemas"]["LeaveStatus"];
            /**
             * To Date
             * Format: date
             */
            to_date: string;
            type: components["schemas"]["LeaveType"];
        };
        /** LeaveRequestPage */
        LeaveRequestPage: {
            /** Items */
            items: (components["schemas"]["LeaveRequestOut"] | components["schemas"]["LeaveRequestSummary"])[];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * LeaveRequestSummary
         * @description A request as its guard sees it.
         */
        LeaveRequestSummary: {
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Decided At */
            decided_at: string | null;
            /** Decided By */
            decided_by: string | null;
            /**
             * Decided By Name
             * @default null
             */
            decided_by_name: string | null;
            /** Decision Reason */
            decision_reason: string | null;
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reason */
            reason: string | null;
            status: components["schemas"]["LeaveStatus"];
            /**
             * To Date
             * Format: date
             */
            to_date: string;
            type: components["schemas"]["LeaveType"];
        };
        /** LeaveRevocation */
        LeaveRevocation: {
            /**
             * Decision Reason
             * @default null
             */
            decision_reason: string | null;
        };
        /**
         * LeaveStatus
         * @enum {string}
         */
        LeaveStatus: "pending" | "approved" | "rejected" | "withdrawn";
        /**
         * LeaveType
         * @enum {string}
         */
        LeaveType: "vacation" | "sick" | "other";
        /** LicenceCreate */
        LicenceCreate: {
            /**
             * Expiry Date
             * Format: date
             */
            expiry_date: string;
            /** Number */
            number: string;
            /** Type */
            type: string;
        };
        /** LicenceOut */
        LicenceOut: {
            /**
             * Expiry Date
             * Format: date
             */
            expiry_date: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            /**
             * State
             * @enum {string}
             */
            state: "valid" | "expiring" | "expired";
            /** Type */
            type: string;
        };
        /** LicencePage */
        LicencePage: {
            /** Guard Name */
            guard_name: string;
            /** Items */
            items: components["schemas"]["LicenceOut"][];
            /** Next Cursor */
            next_cursor: string | null;
            /**
             * Required Types
             * @description The types that the company's sites require
             */
            required_types: string[];
        };
        /** LicenceUpdate */
        LicenceUpdate: {
            /**
             * Expiry Date
             * Format: date
             */
            expiry_date?: string;
            /** Number */
            number?: string;
            /** Type */
            type?: string;
        };
        /** LiveGuard */
        LiveGuard: {
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            /** Full Name */
            full_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Is On Break */
            is_on_break: boolean;
            /** Phone */
            phone: string | null;
            /**
             * Shift End At
             * Format: date-time
             */
            shift_end_at: string;
            /** Site Lat */
            site_lat: number;
            /** Site Lng */
            site_lng: number;
            /** Site Name */
            site_name: string;
        };
        /** LiveOps */
        LiveOps: {
            /**
             * Alerts
             * @description Unclosed emergencies, then the latest open alerts
             */
            alerts: components["schemas"]["AlertOut"][];
            /**
             * Guards
             * @description Those who are checked in
             */
            guards: components["schemas"]["LiveGuard"][];
            /**
             * Is Supervisor Connected
             * @description An on-duty planner is connected
             */
            is_supervisor_connected: boolean;
            /** Open Alert Count */
            open_alert_count: number;
            /**
             * Positions
             * @description Also of off-duty guards with an open alarm
             */
            positions: components["schemas"]["GuardPosition"][];
            /**
             * Scans
             * @description The latest scans
             */
            scans: components["schemas"]["LiveScan"][];
            /**
             * Tours
             * @description The active tours, earliest deadline first
             */
            tours: components["schemas"]["LiveTour"][];
            /**
             * Unattended Shifts
             * @description Started, with no check-in
             */
            unattended_shifts: components["schemas"]["UnattendedShift"][];
        };
        /** LiveScan */
        LiveScan: {
            /**
             * Checkpoint Id
             * Format: uuid
             */
            checkpoint_id: string;
            /** Checkpoint Name */
            checkpoint_name: string;
            /** Flags */
            flags: string[];
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Lat
             * @description Of the checkpoint
             */
            lat: number;
            /** Lng */
            lng: number;
            method: components["schemas"]["ScanMethod"];
            /**
             * Scanned At
             * Format: date-time
             */
            scanned_at: string;
            /** Site Name */
            site_name: string;
            /**
             * Tour Run Id
             * Format: uuid
             */
            tour_run_id: string;
        };
        /** LiveTour */
        LiveTour: {
            /** Checkpoint Count */
            checkpoint_count: number;
            /** Deadline At */
            deadline_at: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Next Checkpoint Name
             * @default null
             */
            next_checkpoint_name: string | null;
            /** Next Index */
            next_index: number;
            /** Route Name */
            route_name: string;
            /**
             * Route Revision Id
             * Format: uuid
             */
            route_revision_id: string;
            /** Site Name */
            site_name: string;
            /** Skipped Indexes */
            skipped_indexes?: number[];
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
        };
        /** MagicLinkCode */
        MagicLinkCode: {
            /** Code */
            code: string;
        };
        /** MagicLinkRequest */
        MagicLinkRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** ManualEntryCreate */
        ManualEntryCreate: {
            /** Breaks */
            breaks?: components["schemas"]["BreakInput"][];
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            /**
             * Check Out At
             * Format: date-time
             */
            check_out_at: string;
            /** Edit Reason */
            edit_reason: string;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
        };
        /** MeOut */
        MeOut: {
            /** Active */
            active: boolean;
            /** Client Id */
            client_id: string | null;
            /**
             * Company Id
             * Format: uuid
             */
            company_id: string;
            /** Deleted At */
            deleted_at: string | null;
            /** Email */
            email: string | null;
            /** Employee Number */
            employee_number: string | null;
            /** Full Name */
            full_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Invitation Sent At
             * @description Null if no mail has gone out
             */
            invitation_sent_at: string | null;
            /**
             * Joined At
             * @description Null until the first sign-in
             */
            joined_at: string | null;
            language: components["schemas"]["Language"] | null;
            /** Muted Categories */
            muted_categories: string[];
            /** On Duty */
            on_duty: boolean;
            /** Phone */
            phone: string | null;
            /**
             * Push Token
             * @description That of the calling device
             * @default null
             */
            push_token: string | null;
            role: components["schemas"]["Role"];
        };
        /** MeUpdate */
        MeUpdate: {
            /** Full Name */
            full_name?: string;
            /** @default null */
            language: components["schemas"]["Language"] | null;
            /** Muted Categories */
            muted_categories?: ("alerts" | "shifts" | "leave" | "time_records" | "incidents" | "reports" | "chat" | "staff")[];
            /** On Duty */
            on_duty?: boolean;
            /**
             * Phone
             * @default null
             */
            phone: string | null;
            /**
             * Push Token
             * @default null
             */
            push_token: string | null;
        };
        /** MessageOut */
        MessageOut: {
            /**
             * Conversation Id
             * Format: uuid
             */
            conversation_id: string;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sender Id
             * Format: uuid
             */
            sender_id: string;
            /** Sender Name */
            sender_name: string;
            /** Sequence */
            sequence: number;
            /**
             * Text
             * @description Null if the message was removed
             */
            text: string | null;
        };
        /** MessagePage */
        MessagePage: {
            /** Items */
            items: components["schemas"]["MessageOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** MessageReportCreate */
        MessageReportCreate: {
            /**
             * Message Id
             * Format: uuid
             */
            message_id: string;
            reason: components["schemas"]["ReportReason"];
        };
        /** MessageReportDecision */
        MessageReportDecision: {
            /**
             * Status
             * @enum {string}
             */
            status: "dismissed" | "removed";
        };
        /** MessageReportOut */
        MessageReportOut: {
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /** Decided At */
            decided_at: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            message: components["schemas"]["MessageOut"];
            reason: components["schemas"]["ReportReason"];
            /** Reporter Name */
            reporter_name: string;
            /**
             * Site Name
             * @description Null for a one-to-one conversation
             */
            site_name: string | null;
            status: components["schemas"]["MessageReportStatus"];
        };
        /** MessageReportPage */
        MessageReportPage: {
            /** Items */
            items: components["schemas"]["MessageReportOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * MessageReportStatus
         * @enum {string}
         */
        MessageReportStatus: "open" | "dismissed" | "removed";
        /**
         * MissedShift
         * @description A shift that has ended without a time entry.
         */
        MissedShift: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** NotificationOut */
        NotificationOut: {
            /** Body */
            body: string;
            category: components["schemas"]["Category"];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Read At */
            read_at: string | null;
            /**
             * Subject
             * @description The ids that a tap opens, such as shift_id
             */
            subject: {
                [key: string]: string;
            };
            /** Title */
            title: string;
            /** Type */
            type: string;
        };
        /** NotificationPage */
        NotificationPage: {
            /** Items */
            items: components["schemas"]["NotificationOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** OfflineCheckpoint */
        OfflineCheckpoint: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Instruction */
            instruction: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /**
             * Nfc Digest
             * @description SHA-256 of the normalized UID, in hexadecimal
             */
            nfc_digest: string | null;
            /**
             * Qr Digest
             * @description SHA-256 of the QR code's value, in hexadecimal
             */
            qr_digest: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /**
         * OfflineRoute
         * @description The current revision of a route.
         */
        OfflineRoute: {
            /** Checkpoint Ids */
            checkpoint_ids: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Max Gap Min */
            max_gap_min: number;
            /** Name */
            name: string;
            /**
             * Revision Id
             * Format: uuid
             */
            revision_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Tour Interval Min */
            tour_interval_min: number | null;
        };
        /** OfflineSite */
        OfflineSite: {
            /** Address */
            address: string;
            /** Archived */
            archived: boolean;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /** Welfare Interval Min */
            welfare_interval_min: number | null;
        };
        /** OfflineSnapshot */
        OfflineSnapshot: {
            alerts: components["schemas"]["GuardAlertState"];
            /** Checkpoints */
            checkpoints: components["schemas"]["OfflineCheckpoint"][];
            /**
             * Range End
             * Format: date-time
             * @description Shifts that start from this time are not included
             */
            range_end: string;
            /** Reliefs */
            reliefs: components["schemas"]["Relief"][];
            /** Routes */
            routes: components["schemas"]["OfflineRoute"][];
            /** Shifts */
            shifts: components["schemas"]["GuardShiftOut"][];
            /** Site Briefings */
            site_briefings: components["schemas"]["SiteBriefing"][];
            /** Sites */
            sites: components["schemas"]["OfflineSite"][];
            /**
             * Time Entries
             * @description Those of `shifts`, and the open one
             */
            time_entries: components["schemas"]["TimeEntryOut"][];
            /** @description The active tour, or else the last one */
            tour_run: components["schemas"]["TourRunDetail"] | null;
        };
        /** OpenReason */
        OpenReason: {
            /** Code */
            code: components["schemas"]["FindingCode"] | ("long_stretch" | "no_guards" | "changed");
            /**
             * Guard Count
             * @description How many guards it rules out
             */
            guard_count: number;
        };
        /** OpenShiftList */
        OpenShiftList: {
            /** Items */
            items: components["schemas"]["StaffingShift"][];
            /** Needs Approval */
            needs_approval: boolean;
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** OwnDeletionRequest */
        OwnDeletionRequest: {
            /**
             * Requested At
             * @description Null unless a request is pending
             */
            requested_at: string | null;
        };
        /** PasswordChange */
        PasswordChange: {
            /**
             * Current Password
             * @default null
             */
            current_password: string | null;
            /** Password */
            password: string;
        };
        /** PayPeriodOut */
        PayPeriodOut: {
            /**
             * Approved At
             * Format: date-time
             */
            approved_at: string;
            /** Approved By Name */
            approved_by_name: string;
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Reopen Reason */
            reopen_reason: string | null;
            /** Reopened At */
            reopened_at: string | null;
            /** Reopened By Name */
            reopened_by_name: string | null;
            /**
             * To Date
             * Format: date
             */
            to_date: string;
        };
        /** PayPeriodPage */
        PayPeriodPage: {
            /** Items */
            items: components["schemas"]["PayPeriodOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** PayPeriodReopening */
        PayPeriodReopening: {
            /** Reason */
            reason: string;
        };
        /** PendingLeaveCount */
        PendingLeaveCount: {
            /** Count */
            count: number;
        };
        /** PhotoOut */
        PhotoOut: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Incident Id
             * Format: uuid
             */
            incident_id: string;
            /** Path */
            path: string;
            /** Thumbnail Path */
            thumbnail_path: string;
        };
        /** PhotoUpload */
        PhotoUpload: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** PositionOut */
        PositionOut: {
            /** Accuracy M */
            accuracy_m: number | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /**
             * Recorded At
             * Format: date-time
             */
            recorded_at: string;
        };
        /**
         * PreviousShiftValues
         * @description The values before the unconfirmed changes. Only those in `changed_fields` are set.
         */
        PreviousShiftValues: {
            /**
             * End At
             * @default null
             */
            end_at: string | null;
            /**
             * Notes
             * @default null
             */
            notes: string | null;
            /**
             * Route Name
             * @default null
             */
            route_name: string | null;
            /**
             * Site Name
             * @default null
             */
            site_name: string | null;
            /**
             * Start At
             * @default null
             */
            start_at: string | null;
        };
        /** ProposalEntryOut */
        ProposalEntryOut: {
            /** Guard Id */
            guard_id: string | null;
            /** Guard Name */
            guard_name: string | null;
            /** Knows Site */
            knows_site: boolean;
            /**
             * Reasons
             * @description Why the shift stays open
             */
            reasons: components["schemas"]["OpenReason"][];
            shift: components["schemas"]["StaffingShift"];
        };
        /**
         * ProposalStatus
         * @enum {string}
         */
        ProposalStatus: "running" | "ready" | "failed" | "accepted" | "discarded";
        /** PushTokenUpdate */
        PushTokenUpdate: {
            /** Token */
            token: string;
        };
        /** ReadReceipt */
        ReadReceipt: {
            /**
             * Ids
             * @description By default all
             * @default null
             */
            ids: string[] | null;
        };
        /** ReapplyFailure */
        ReapplyFailure: {
            /** Code */
            code: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Message */
            message: string;
        };
        /** ReapplyResult */
        ReapplyResult: {
            /** Applied Count */
            applied_count: number;
            /**
             * Failures
             * @description These items stay in the queue
             */
            failures: components["schemas"]["ReapplyFailure"][];
        };
        /** RecordedPosition */
        RecordedPosition: {
            /**
             * Distance M
             * @description From the site
             */
            distance_m: number;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** RejectedItem */
        RejectedItem: {
            /** Code */
            code: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Message */
            message: string | null;
            /** Occurred At */
            occurred_at: string | null;
            /**
             * Received At
             * Format: date-time
             */
            received_at: string;
            /**
             * Text
             * @description What the guard wrote, if the item has any text
             */
            text: string | null;
            /** Type */
            type: string;
            /**
             * User Id
             * Format: uuid
             */
            user_id: string;
            /** User Name */
            user_name: string;
        };
        /** RejectedItemIds */
        RejectedItemIds: {
            /** Ids */
            ids: string[];
        };
        /** RejectedItemPage */
        RejectedItemPage: {
            /** Items */
            items: components["schemas"]["RejectedItem"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * Relief
         * @description The shift that takes over from `shift_id` at its site.
         */
        Relief: {
            /** Has Checked In */
            has_checked_in: boolean;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
        };
        /** Repetition */
        Repetition: {
            /**
             * Until Date
             * Format: date
             */
            until_date: string;
            /** Weekdays */
            weekdays: number[];
        };
        /** Replacement */
        Replacement: {
            /** Findings */
            findings: components["schemas"]["FindingOut"][];
            /** Full Name */
            full_name: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Has Conflict */
            has_conflict: boolean;
            /**
             * Has Joined
             * @description False until the guard's first sign-in
             */
            has_joined: boolean;
            /** Phone */
            phone: string | null;
            /**
             * Site Shift Count
             * @description Shifts worked at the site in the last 90 days
             */
            site_shift_count: number;
            /**
             * Weekly Minutes
             * @description Planned in the shift's week, without the shift
             */
            weekly_minutes: number;
        };
        /** ReplacementRanking */
        ReplacementRanking: {
            /** Guard Name */
            guard_name: string | null;
            /** Is Reassignable */
            is_reassignable: boolean;
            /** Items */
            items: components["schemas"]["Replacement"][];
            /** Next Cursor */
            next_cursor: string | null;
            /** Requires Licence */
            requires_licence: boolean;
            shift: components["schemas"]["StaffingShift"];
            /**
             * Shift Updated At
             * Format: date-time
             */
            shift_updated_at: string;
        };
        /** ReportCreate */
        ReportCreate: {
            /**
             * Range End
             * @description Exclusive, and cut at the current time. By default, today 08:00
             * @default null
             */
            range_end: string | null;
            /**
             * Range Start
             * @description By default, yesterday 18:00
             * @default null
             */
            range_start: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** ReportOut */
        ReportOut: {
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Expires At */
            expires_at: string | null;
            /** File Name */
            file_name: string;
            /**
             * Generated At
             * Format: date-time
             */
            generated_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Incident Count */
            incident_count: number;
            /** Pdf Path */
            pdf_path: string;
            /**
             * Range End
             * Format: date-time
             */
            range_end: string;
            /**
             * Range Start
             * Format: date-time
             */
            range_start: string;
            /**
             * Revision
             * @description Null for a report that was requested for a period
             */
            revision: number | null;
            /** Scan Percent */
            scan_percent: number | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /** Superseded At */
            superseded_at: string | null;
            /** Tour Count */
            tour_count: number;
        };
        /** ReportPage */
        ReportPage: {
            /** Items */
            items: components["schemas"]["ReportOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * ReportReason
         * @enum {string}
         */
        ReportReason: "harassment" | "inappropriate" | "spam" | "other";
        /**
         * RequestKind
         * @enum {string}
         */
        RequestKind: "take" | "offer" | "swap" | "call_off";
        /**
         * RequestStatus
         * @enum {string}
         */
        RequestStatus: "awaiting_colleague" | "awaiting_approval" | "approved" | "rejected" | "declined" | "withdrawn" | "obsolete";
        /**
         * Resolution
         * @description What a late sync showed.
         * @enum {string}
         */
        Resolution: "scanned_on_time" | "checked_in_on_time" | "confirmed_on_time" | "tour_started_on_time" | "checked_out_before_deadline";
        /** ReviewCounts */
        ReviewCounts: {
            /** Correction Count */
            correction_count: number;
            /** Entry Count */
            entry_count: number;
            /** Rejected Item Count */
            rejected_item_count: number;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "admin" | "supervisor" | "guard" | "client";
        /** RouteCreate */
        RouteCreate: {
            /** Checkpoint Ids */
            checkpoint_ids: string[];
            /** Max Gap Min */
            max_gap_min: number;
            /** Name */
            name: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Tour Interval Min
             * @default null
             */
            tour_interval_min: number | null;
        };
        /** RouteOut */
        RouteOut: {
            /** Archived */
            archived: boolean;
            /** Checkpoint Ids */
            checkpoint_ids: string[];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Max Gap Min */
            max_gap_min: number;
            /** Name */
            name: string;
            /**
             * Revision Id
             * Format: uuid
             */
            revision_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Tour Interval Min */
            tour_interval_min: number | null;
        };
        /** RoutePage */
        RoutePage: {
            /** Items */
            items: components["schemas"]["RouteOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** RouteUpdate */
        RouteUpdate: {
            /** Checkpoint Ids */
            checkpoint_ids?: string[];
            /** Max Gap Min */
            max_gap_min?: number;
            /** Name */
            name?: string;
            /**
             * Tour Interval Min
             * @default null
             */
            tour_interval_min: number | null;
        };
        /** ScanCreate */
        ScanCreate: {
            /**
             * Accuracy M
             * @default null
             */
            accuracy_m: number | null;
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            method: components["schemas"]["ScanMethod"];
            /**
             * Mock Location
             * @default false
             */
            mock_location: boolean;
            /**
             * Scanned At
             * Format: date-time
             */
            scanned_at?: string;
            /** Tag Value */
            tag_value: string;
            /**
             * Tour Run Id
             * Format: uuid
             */
            tour_run_id: string;
        };
        /**
         * ScanFlag
         * @enum {string}
         */
        ScanFlag: "far" | "no_gps_fix" | "mock_location" | "clock_skew";
        /**
         * ScanMethod
         * @enum {string}
         */
        ScanMethod: "nfc" | "qr";
        /** ScanOut */
        ScanOut: {
            /** Accuracy M */
            accuracy_m: number | null;
            /**
             * Checkpoint Id
             * Format: uuid
             */
            checkpoint_id: string;
            /** Checkpoint Index */
            checkpoint_index: number;
            /** Flags */
            flags: components["schemas"]["ScanFlag"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            method: components["schemas"]["ScanMethod"];
            /**
             * Scanned At
             * Format: date-time
             */
            scanned_at: string;
            /**
             * Synced At
             * Format: date-time
             */
            synced_at: string;
            /**
             * Tour Run Id
             * Format: uuid
             */
            tour_run_id: string;
        };
        /** ScanPage */
        ScanPage: {
            /** Items */
            items: components["schemas"]["ScanOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** ScheduleGuard */
        ScheduleGuard: {
            /** Active */
            active: boolean;
            /** Full Name */
            full_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** ScheduleLeave */
        ScheduleLeave: {
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * To Date
             * Format: date
             */
            to_date: string;
            type: components["schemas"]["LeaveType"];
        };
        /** ScheduleOut */
        ScheduleOut: {
            /** Guards */
            guards: components["schemas"]["ScheduleGuard"][];
            /** Leave */
            leave: components["schemas"]["ScheduleLeave"][];
            /**
             * Shifts
             * @description Includes the shifts around the week
             */
            shifts: components["schemas"]["ScheduleShift"][];
            /** Sites */
            sites: components["schemas"]["ScheduleSite"][];
        };
        /** ScheduleShift */
        ScheduleShift: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Needs Confirmation */
            needs_confirmation: boolean;
            /** Route Id */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            status: components["schemas"]["ShiftStatus"];
            /**
             * Updated At
             * Format: date-time
             */
            updated_at: string;
            /** Warnings */
            warnings?: components["schemas"]["FindingCode"][];
        };
        /** ScheduleSite */
        ScheduleSite: {
            /** Archived */
            archived: boolean;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /** Client Name */
            client_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
        };
        /** SeriesCreate */
        SeriesCreate: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Guard Id
             * @default null
             */
            guard_id: string | null;
            /**
             * Notes
             * @default null
             */
            notes: string | null;
            /**
             * Route Id
             * @default null
             */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            /**
             * Status
             * @default draft
             * @enum {string}
             */
            status: "draft" | "published";
            /**
             * Until Date
             * Format: date
             */
            until_date: string;
            /** Weekdays */
            weekdays: number[];
        };
        /** ShiftCheckOut */
        ShiftCheckOut: {
            conflict: components["schemas"]["FindingOut"] | null;
            /** Warnings */
            warnings: components["schemas"]["FindingOut"][];
        };
        /** ShiftCreate */
        ShiftCreate: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Guard Id
             * @default null
             */
            guard_id: string | null;
            /**
             * Notes
             * @default null
             */
            notes: string | null;
            /**
             * Route Id
             * @default null
             */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            /**
             * Status
             * @default draft
             * @enum {string}
             */
            status: "draft" | "published";
        };
        /** ShiftHistory */
        ShiftHistory: {
            /** Overrides */
            overrides: components["schemas"]["WarningOverrideOut"][];
            /**
             * Revisions
             * @description Earlier states, the newest first
             */
            revisions: components["schemas"]["ShiftRevisionOut"][];
        };
        /** ShiftOut */
        ShiftOut: {
            /** Confirmed At */
            confirmed_at: string | null;
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Needs Confirmation */
            needs_confirmation: boolean;
            /** Notes */
            notes: string | null;
            /** Route Id */
            route_id: string | null;
            /** Series Id */
            series_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            status: components["schemas"]["ShiftStatus"];
            /**
             * Updated At
             * Format: date-time
             */
            updated_at: string;
        };
        /** ShiftPage */
        ShiftPage: {
            /** Items */
            items: (components["schemas"]["GuardShiftOut"] | components["schemas"]["ShiftOut"] | components["schemas"]["ShiftSummary"])[];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** ShiftProblemOut */
        ShiftProblemOut: {
            /** Code */
            code: string;
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /** Message */
            message: string;
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "unassigned" | "skipped";
            /** Shift Id */
            shift_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** ShiftRequestCreate */
        ShiftRequestCreate: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "offer" | "swap" | "call_off";
            /**
             * Note
             * @default null
             */
            note: string | null;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Swap Shift Id
             * @description The colleague's shift
             * @default null
             */
            swap_shift_id: string | null;
        };
        /** ShiftRequestDecision */
        ShiftRequestDecision: {
            /**
             * Status
             * @enum {string}
             */
            status: "approved" | "rejected";
        };
        /** ShiftRequestOut */
        ShiftRequestOut: {
            /** Colleague Id */
            colleague_id: string | null;
            /** Colleague Name */
            colleague_name: string | null;
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Findings
             * @description What approval would meet. For planners only
             */
            findings: components["schemas"]["FindingOut"][];
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["RequestKind"];
            /** Note */
            note: string | null;
            shift: components["schemas"]["StaffingShift"];
            status: components["schemas"]["RequestStatus"];
            swap_shift: components["schemas"]["StaffingShift"] | null;
        };
        /** ShiftRequestPage */
        ShiftRequestPage: {
            /** Items */
            items: components["schemas"]["ShiftRequestOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** ShiftRevisionOut */
        ShiftRevisionOut: {
            /**
             * Changed By
             * Format: uuid
             */
            changed_by: string;
            /** Changed By Name */
            changed_by_name: string;
            /** Changed Fields */
            changed_fields: string[];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Notes */
            notes: string | null;
            /** Route Id */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            status: components["schemas"]["ShiftStatus"];
        };
        /**
         * ShiftStatus
         * @enum {string}
         */
        ShiftStatus: "draft" | "published" | "in_progress" | "completed" | "cancelled";
        /**
         * ShiftSummary
         * @description What a client user sees.
         */
        ShiftSummary: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Id */
            guard_id: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Route Id */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
            status: components["schemas"]["ShiftStatus"];
            /**
             * Updated At
             * Format: date-time
             */
            updated_at: string;
        };
        /** ShiftUpdate */
        ShiftUpdate: {
            /**
             * End At
             * Format: date-time
             */
            end_at?: string;
            /**
             * Expected Updated At
             * @description The `updated_at` of the caller's copy. See `stale_shift`
             * @default null
             */
            expected_updated_at: string | null;
            /**
             * Guard Id
             * @default null
             */
            guard_id: string | null;
            /**
             * Notes
             * @default null
             */
            notes: string | null;
            /**
             * Route Id
             * @description If omitted, a new site clears it
             * @default null
             */
            route_id: string | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id?: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at?: string;
            /**
             * Status
             * @enum {string}
             */
            status?: "draft" | "published" | "cancelled";
        };
        /** ShiftVersion */
        ShiftVersion: {
            /**
             * Expected Updated At
             * @description The `updated_at` of the caller's copy. See `stale_shift`
             * @default null
             */
            expected_updated_at: string | null;
        };
        /** SignedUrl */
        SignedUrl: {
            /**
             * Expires At
             * Format: date-time
             */
            expires_at: string;
            /** Url */
            url: string;
        };
        /**
         * SiteBriefing
         * @description What a guard reads about a site, also offline.
         */
        SiteBriefing: {
            /**
             * Acknowledged At
             * @description When this guard acknowledged it
             */
            acknowledged_at: string | null;
            /**
             * Handover Notes
             * @description Of the last 7 days, latest first
             */
            handover_notes: components["schemas"]["HandoverNoteOut"][];
            instruction: components["schemas"]["InstructionOut"] | null;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** SiteCoverage */
        SiteCoverage: {
            /** Address */
            address: string;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Current Tours
             * @description The tours under way, or else today's last one
             */
            current_tours: components["schemas"]["CoverageTour"][];
            /**
             * Guards
             * @description On duty now, without overdue entries
             */
            guards: components["schemas"]["CoverageGuard"][];
            /**
             * Id
             * Format: uuid
             * @description The site's id
             */
            id: string;
            /**
             * Incident Count
             * @description Occurred today
             */
            incident_count: number;
            /** Last Scanned At */
            last_scanned_at: string | null;
            /** Name */
            name: string;
            /** Next Shift Start At */
            next_shift_start_at: string | null;
            /**
             * Planned Guard Count
             * @description The published shifts that run now
             */
            planned_guard_count: number;
            /**
             * Scan Percent
             * @description Of the checkpoints due in today's tours
             */
            scan_percent: number | null;
            state: components["schemas"]["CoverageState"];
            /**
             * Tour Count
             * @description Started today
             */
            tour_count: number;
        };
        /** SiteCoverageDetail */
        SiteCoverageDetail: {
            /** Address */
            address: string;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Current Tours
             * @description The tours under way, or else today's last one
             */
            current_tours: components["schemas"]["CoverageTour"][];
            /**
             * Days
             * @description The last 30 days, ending with today
             */
            days: components["schemas"]["CoverageDay"][];
            /**
             * Guards
             * @description On duty now, without overdue entries
             */
            guards: components["schemas"]["CoverageGuard"][];
            /**
             * Id
             * Format: uuid
             * @description The site's id
             */
            id: string;
            /**
             * Incident Count
             * @description Occurred today
             */
            incident_count: number;
            /** Last Scanned At */
            last_scanned_at: string | null;
            /** Name */
            name: string;
            /** Next Shift Start At */
            next_shift_start_at: string | null;
            /**
             * Planned Guard Count
             * @description The published shifts that run now
             */
            planned_guard_count: number;
            /**
             * Scan Percent
             * @description Of the checkpoints due in today's tours
             */
            scan_percent: number | null;
            state: components["schemas"]["CoverageState"];
            /**
             * Tour Count
             * @description Started today
             */
            tour_count: number;
            /**
             * Tours
             * @description Today's, the latest first
             */
            tours: components["schemas"]["CoverageTour"][];
        };
        /** SiteCreate */
        SiteCreate: {
            /** Address */
            address: string;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /** Required Licence Types */
            required_licence_types?: string[];
            /** Supervisor Ids */
            supervisor_ids?: string[];
            /**
             * Welfare Interval Min
             * @default null
             */
            welfare_interval_min: number | null;
        };
        /** SiteOut */
        SiteOut: {
            /** Address */
            address: string;
            /** Archived */
            archived: boolean;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
            /** Required Licence Types */
            required_licence_types: string[];
            /** Supervisor Ids */
            supervisor_ids?: string[];
            /** Welfare Interval Min */
            welfare_interval_min: number | null;
        };
        /** SitePage */
        SitePage: {
            /** Items */
            items: (components["schemas"]["SiteOut"] | components["schemas"]["SiteSummary"])[];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /**
         * SiteSummary
         * @description A site as guards and client users see it.
         */
        SiteSummary: {
            /** Address */
            address: string;
            /** Archived */
            archived: boolean;
            /**
             * Client Id
             * Format: uuid
             */
            client_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Name */
            name: string;
        };
        /** SiteTotals */
        SiteTotals: {
            /** Break Minutes */
            break_minutes: number;
            /** Client Name */
            client_name: string;
            /** Overtime Minutes */
            overtime_minutes: number;
            /** Planned Minutes */
            planned_minutes: number;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /** Unresolved Count */
            unresolved_count: number;
            /** Worked Minutes */
            worked_minutes: number;
        };
        /** SiteUpdate */
        SiteUpdate: {
            /** Address */
            address?: string;
            /** Archived */
            archived?: boolean;
            /** Lat */
            lat?: number;
            /** Lng */
            lng?: number;
            /** Name */
            name?: string;
            /** Required Licence Types */
            required_licence_types?: string[];
            /** Supervisor Ids */
            supervisor_ids?: string[];
            /**
             * Welfare Interval Min
             * @default null
             */
            welfare_interval_min: number | null;
        };
        /**
         * SkipCause
         * @enum {string}
         */
        SkipCause: "overdue" | "later_scan" | "cannot_scan" | "tour_ended";
        /**
         * SpreadsheetFormat
         * @enum {string}
         */
        SpreadsheetFormat: "csv" | "xlsx";
        /**
         * StaffingShift
         * @description What a guard may know about a shift that is not theirs.
         */
        StaffingShift: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /**
         * StepState
         * @enum {string}
         */
        StepState: "done" | "skipped" | "pending";
        /** SwapOption */
        SwapOption: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** SwapOptionList */
        SwapOptionList: {
            /** Items */
            items: components["schemas"]["SwapOption"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** SyncBatch */
        SyncBatch: {
            /** Items */
            items: components["schemas"]["SyncItem"][];
            /**
             * Sent At
             * Format: date-time
             * @description The device's clock at this attempt
             */
            sent_at: string;
        };
        /**
         * SyncItem
         * @description Its content is validated when it is applied, so that a bad item rejects only itself.
         */
        SyncItem: {
            /**
             * Id
             * @description A UUID
             */
            id: string;
            /**
             * Payload
             * @default null
             */
            payload: unknown;
            /** Type */
            type: string;
        };
        /** SyncResult */
        SyncResult: {
            /** Code */
            code: string | null;
            /** Id */
            id: string;
            /** Message */
            message: string | null;
            status: components["schemas"]["SyncStatus"];
        };
        /** SyncResults */
        SyncResults: {
            /** Results */
            results: components["schemas"]["SyncResult"][];
        };
        /**
         * SyncStatus
         * @enum {string}
         */
        SyncStatus: "applied" | "duplicate" | "rejected";
        /** TimeEntryCheckOut */
        TimeEntryCheckOut: {
            /**
             * Accuracy M
             * @default null
             */
            accuracy_m: number | null;
            /**
             * Check Out At
             * Format: date-time
             */
            check_out_at?: string;
            /**
             * Check Out Lat
             * @default null
             */
            check_out_lat: number | null;
            /**
             * Check Out Lng
             * @default null
             */
            check_out_lng: number | null;
            /**
             * Mock Location
             * @default false
             */
            mock_location: boolean;
        };
        /** TimeEntryCreate */
        TimeEntryCreate: {
            /**
             * Check In Accuracy M
             * @default null
             */
            check_in_accuracy_m: number | null;
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at?: string;
            /**
             * Check In Lat
             * @default null
             */
            check_in_lat: number | null;
            /**
             * Check In Lng
             * @default null
             */
            check_in_lng: number | null;
            /**
             * Mock Location
             * @default false
             */
            mock_location: boolean;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
        };
        /** TimeEntryEditOut */
        TimeEntryEditOut: {
            action: components["schemas"]["EditAction"];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Edited By
             * Format: uuid
             */
            edited_by: string;
            /** Edited By Name */
            edited_by_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            new_values: components["schemas"]["EntryTimes"];
            original_values: components["schemas"]["EntryTimes"] | null;
            /** Reason */
            reason: string | null;
        };
        /**
         * TimeEntryFlag
         * @enum {string}
         */
        TimeEntryFlag: "far" | "low_accuracy" | "no_gps_fix" | "mock_location" | "clock_skew" | "check_out_overdue" | "shift_changed";
        /** TimeEntryOut */
        TimeEntryOut: {
            /** Breaks */
            breaks?: components["schemas"]["BreakOut"][];
            /** Check In Accuracy M */
            check_in_accuracy_m: number | null;
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            /** Check In Lat */
            check_in_lat: number | null;
            /** Check In Lng */
            check_in_lng: number | null;
            /**
             * Check In Received At
             * Format: date-time
             */
            check_in_received_at: string;
            /** Check Out At */
            check_out_at: string | null;
            /** Check Out Lat */
            check_out_lat: number | null;
            /** Check Out Lng */
            check_out_lng: number | null;
            /** Check Out Received At */
            check_out_received_at: string | null;
            /** Edit Reason */
            edit_reason: string | null;
            /** Edited By */
            edited_by: string | null;
            /** Flags */
            flags: components["schemas"]["TimeEntryFlag"][];
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Needs Review */
            needs_review: boolean;
            /**
             * Planned End At
             * Format: date-time
             */
            planned_end_at: string;
            /**
             * Planned Start At
             * Format: date-time
             */
            planned_start_at: string;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
        };
        /** TimeEntryPage */
        TimeEntryPage: {
            /** Items */
            items: components["schemas"]["TimeEntryOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** TimeEntryUpdate */
        TimeEntryUpdate: {
            /** Breaks */
            breaks?: components["schemas"]["BreakInput"][];
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at?: string;
            /**
             * Check Out At
             * Format: date-time
             */
            check_out_at?: string;
            /** Edit Reason */
            edit_reason: string;
        };
        /**
         * TimeRecord
         * @description A time entry with its evidence and its history.
         */
        TimeRecord: {
            /** Break Minutes */
            break_minutes: number;
            /** Breaks */
            breaks: components["schemas"]["BreakTimes"][];
            /** Check In Accuracy M */
            check_in_accuracy_m: number | null;
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            check_in_position: components["schemas"]["RecordedPosition"] | null;
            /**
             * Check In Received At
             * Format: date-time
             */
            check_in_received_at: string;
            /** Check Out At */
            check_out_at: string | null;
            check_out_position: components["schemas"]["RecordedPosition"] | null;
            /** Check Out Received At */
            check_out_received_at: string | null;
            /** Corrections */
            corrections: components["schemas"]["CorrectionOut"][];
            /** Edit Reason */
            edit_reason: string | null;
            /** Edited By */
            edited_by: string | null;
            /** Edits */
            edits: components["schemas"]["TimeEntryEditOut"][];
            /** Flags */
            flags: string[];
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Is Locked */
            is_locked: boolean;
            /** Needs Review */
            needs_review: boolean;
            /**
             * Planned End At
             * Format: date-time
             */
            planned_end_at: string;
            /**
             * Planned Start At
             * Format: date-time
             */
            planned_start_at: string;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Lat */
            site_lat: number;
            /** Site Lng */
            site_lng: number;
            /** Site Name */
            site_name: string;
            state: components["schemas"]["EntryState"];
            /**
             * Worked Minutes
             * @description Null unless the state is `counted`
             */
            worked_minutes: number | null;
        };
        /** TimeZoneOut */
        TimeZoneOut: {
            /** City */
            city: string;
            /** Country */
            country: string;
            /** Name */
            name: string;
        };
        /** TimeZonePage */
        TimeZonePage: {
            /** Items */
            items: components["schemas"]["TimeZoneOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** TimerOut */
        TimerOut: {
            /**
             * Due At
             * Format: date-time
             */
            due_at: string;
            /** Interval Min */
            interval_min: number;
            /** Route Id */
            route_id: string | null;
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            /** Time Entry Id */
            time_entry_id: string | null;
            type: components["schemas"]["AlertType"];
        };
        /** TimesheetEntry */
        TimesheetEntry: {
            /** Break Minutes */
            break_minutes: number;
            /** Breaks */
            breaks: components["schemas"]["BreakTimes"][];
            /**
             * Check In At
             * Format: date-time
             */
            check_in_at: string;
            /** Check Out At */
            check_out_at: string | null;
            /** Edit Reason */
            edit_reason: string | null;
            /** Edited By */
            edited_by: string | null;
            /** Flags */
            flags: string[];
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Needs Review */
            needs_review: boolean;
            /**
             * Planned End At
             * Format: date-time
             */
            planned_end_at: string;
            /**
             * Planned Start At
             * Format: date-time
             */
            planned_start_at: string;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            state: components["schemas"]["EntryState"];
            /**
             * Worked Minutes
             * @description Null unless the state is `counted`
             */
            worked_minutes: number | null;
        };
        /** TimesheetEntryPage */
        TimesheetEntryPage: {
            /** Items */
            items: components["schemas"]["TimesheetEntry"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** TimesheetOverview */
        TimesheetOverview: {
            /** Break Minutes */
            break_minutes: number;
            /** Guards */
            guards: components["schemas"]["GuardTotals"][];
            /**
             * Is Locked
             * @description Whether approved periods cover the whole range
             */
            is_locked: boolean;
            /** Overtime Minutes */
            overtime_minutes: number;
            /** Planned Minutes */
            planned_minutes: number;
            /** Sites */
            sites: components["schemas"]["SiteTotals"][];
            /** Unresolved Count */
            unresolved_count: number;
            /** Worked Minutes */
            worked_minutes: number;
        };
        /** TimesheetRange */
        TimesheetRange: {
            /**
             * From Date
             * Format: date
             */
            from_date: string;
            /**
             * To Date
             * Format: date
             * @description Included. The range covers at most 366 days
             */
            to_date: string;
        };
        /** TokenPair */
        TokenPair: {
            /** Access Token */
            access_token: string;
            /** Refresh Token */
            refresh_token: string;
        };
        /** TourRunCreate */
        TourRunCreate: {
            /**
             * Route Id
             * @description By default, the shift's route
             * @default null
             */
            route_id: string | null;
            /**
             * Route Revision Id
             * @description By default, the route's current revision
             * @default null
             */
            route_revision_id: string | null;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Started At
             * Format: date-time
             */
            started_at?: string;
        };
        /** TourRunDetail */
        TourRunDetail: {
            /** Checkpoint Count */
            checkpoint_count: number;
            /** Deadline At */
            deadline_at: string | null;
            /** Ended At */
            ended_at: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Max Gap Min */
            max_gap_min: number;
            /** Next Index */
            next_index: number;
            /**
             * Route Id
             * Format: uuid
             */
            route_id: string;
            /** Route Name */
            route_name: string;
            /**
             * Route Revision Id
             * Format: uuid
             */
            route_revision_id: string;
            /** Scan Count */
            scan_count: number;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            status: components["schemas"]["TourStatus"];
            /** Steps */
            steps: components["schemas"]["TourStep"][];
        };
        /** TourRunOut */
        TourRunOut: {
            /** Checkpoint Count */
            checkpoint_count: number;
            /** Deadline At */
            deadline_at: string | null;
            /** Ended At */
            ended_at: string | null;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /** Guard Name */
            guard_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Next Index */
            next_index: number;
            /**
             * Route Id
             * Format: uuid
             */
            route_id: string;
            /** Route Name */
            route_name: string;
            /**
             * Route Revision Id
             * Format: uuid
             */
            route_revision_id: string;
            /** Scan Count */
            scan_count: number;
            /**
             * Shift Id
             * Format: uuid
             */
            shift_id: string;
            /**
             * Site Id
             * Format: uuid
             */
            site_id: string;
            /** Site Name */
            site_name: string;
            /**
             * Started At
             * Format: date-time
             */
            started_at: string;
            status: components["schemas"]["TourStatus"];
        };
        /** TourRunPage */
        TourRunPage: {
            /** Items */
            items: components["schemas"]["TourRunOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** TourRunUpdate */
        TourRunUpdate: {
            /**
             * Status
             * @description Either value ends the tour. Only scanning every checkpoint completes it
             * @enum {string}
             */
            status: "completed" | "incomplete";
        };
        /**
         * TourStatus
         * @enum {string}
         */
        TourStatus: "active" | "completed" | "incomplete";
        /**
         * TourStep
         * @description One occurrence of a checkpoint in a tour.
         */
        TourStep: {
            /**
             * Checkpoint Id
             * Format: uuid
             */
            checkpoint_id: string;
            /** Checkpoint Index */
            checkpoint_index: number;
            /** Checkpoint Name */
            checkpoint_name: string;
            scan: components["schemas"]["ScanOut"] | null;
            skip: components["schemas"]["CheckpointSkipOut"] | null;
            state: components["schemas"]["StepState"];
        };
        /** UnattendedShift */
        UnattendedShift: {
            /**
             * End At
             * Format: date-time
             */
            end_at: string;
            /** Guard Name */
            guard_name: string | null;
            /** Guard Phone */
            guard_phone: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Site Name */
            site_name: string;
            /**
             * Start At
             * Format: date-time
             */
            start_at: string;
        };
        /** UnreadCount */
        UnreadCount: {
            /** Unread Count */
            unread_count: number;
        };
        /** UserCreate */
        UserCreate: {
            /**
             * Client Id
             * @default null
             */
            client_id: string | null;
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Employee Number
             * @description By default the next number
             * @default null
             */
            employee_number: string | null;
            /** Full Name */
            full_name: string;
            /**
             * Phone
             * @default null
             */
            phone: string | null;
            role: components["schemas"]["Role"];
        };
        /** UserOut */
        UserOut: {
            /** Active */
            active: boolean;
            /** Client Id */
            client_id: string | null;
            /**
             * Company Id
             * Format: uuid
             */
            company_id: string;
            /** Deleted At */
            deleted_at: string | null;
            /** Email */
            email: string | null;
            /** Employee Number */
            employee_number: string | null;
            /** Full Name */
            full_name: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Invitation Sent At
             * @description Null if no mail has gone out
             */
            invitation_sent_at: string | null;
            /**
             * Joined At
             * @description Null until the first sign-in
             */
            joined_at: string | null;
            /** On Duty */
            on_duty: boolean;
            /** Phone */
            phone: string | null;
            role: components["schemas"]["Role"];
        };
        /** UserPage */
        UserPage: {
            /** Items */
            items: components["schemas"]["UserOut"][];
            /** Next Cursor */
            next_cursor: string | null;
        };
        /** UserUpdate */
        UserUpdate: {
            /** Active */
            active?: boolean;
            /**
             * Client Id
             * @default null
             */
            client_id: string | null;
            /**
             * Email
             * Format: email
             */
            email?: string;
            /** Employee Number */
            employee_number?: string;
            /** Full Name */
            full_name?: string;
            /**
             * Phone
             * @default null
             */
            phone: string | null;
            role?: components["schemas"]["Role"];
        };
        /** VisibleIncident */
        VisibleIncident: components["schemas"]["IncidentOut"] | components["schemas"]["GuardIncident"] | components["schemas"]["ClientIncident"];
        /** VisibleLeaveRequest */
        VisibleLeaveRequest: components["schemas"]["LeaveRequestOut"] | components["schemas"]["LeaveRequestSummary"];
        /** VisibleShift */
        VisibleShift: components["schemas"]["GuardShiftOut"] | components["schemas"]["ShiftOut"] | components["schemas"]["ShiftSummary"];
        /** VisibleSite */
        VisibleSite: components["schemas"]["SiteOut"] | components["schemas"]["SiteSummary"];
        /** WarningOverrideOut */
        WarningOverrideOut: {
            code: components["schemas"]["FindingCode"];
            /**
             * Created At
             * Format: date-time
             */
            created_at: string;
            /**
             * Guard Id
             * Format: uuid
             */
            guard_id: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Overridden By
             * Format: uuid
             */
            overridden_by: string;
            /** Overridden By Name */
            overridden_by_name: string;
        };
        /** WeekCopy */
        WeekCopy: {
            /**
             * Client Id
             * @default null
             */
            client_id: string | null;
            /**
             * Guard Id
             * @default null
             */
            guard_id: string | null;
            /**
             * Site Id
             * @default null
             */
            site_id: string | null;
            /**
             * Target Week Start
             * Format: date
             */
            target_week_start: string;
            /**
             * Week Start
             * Format: date
             * @description The first of seven company-local dates
             */
            week_start: string;
        };
        /** WeekSelection */
        WeekSelection: {
            /**
             * Client Id
             * @default null
             */
            client_id: string | null;
            /**
             * Guard Id
             * @default null
             */
            guard_id: string | null;
            /**
             * Site Id
             * @default null
             */
            site_id: string | null;
            /**
             * Week Start
             * Format: date
             * @description The first of seven company-local dates
             */
            week_start: string;
        };
        /** EmergencyContact */
        watchpost__alerts__schemas__EmergencyContact: {
            /**
             * Full Name
             * @description Null for the control room
             */
            full_name: string | null;
            /** Phone */
            phone: string;
        };
        /** EmergencyContact */
        watchpost__instructions__schemas__EmergencyContact: {
            /** Name */
            name: string;
            /** Phone */
            phone: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    list_alerts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                type?: components["schemas"]["AlertType"] | null;
                status?: components["schemas"]["AlertStatus"] | null;
                client_id?: string | null;
                site_id?: string | null;
                tour_run_id?: string | null;
                from_date?: string | null;
                to_date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_alarm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AlertCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlarmOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_alert_overview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertOverview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_alert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_alert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AlertUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    accept_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InvitationAcceptance"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["Credentials"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    request_magic_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MagicLinkRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    verify_magic_link: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MagicLinkCode"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    refresh_tokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_availability_day: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                day_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    block_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    unblock_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_chat_contacts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatContactPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_checkpoints: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                site_id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_checkpoint: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CheckpointCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_checkpoint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checkpoint_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_checkpoint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checkpoint_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_checkpoint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checkpoint_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CheckpointUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    replace_qr_code: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checkpoint_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_clients: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                archived?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_client: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ClientCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    archive_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ClientUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_client_archive_impact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                client_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArchiveImpact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CompanyUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_conversations: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    open_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ConversationCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_conversation_members: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatContactPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_messages: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                after?: string | null;
                before?: string | null;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_correction_requests: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                status?: components["schemas"]["CorrectionStatus"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorrectionPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    decide_correction_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                correction_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CorrectionDecision"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorrectionOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_coverage: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                client_id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoveragePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_site_coverage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiteCoverageDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_deletion_requests: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionRequestPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_documents: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                client_id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    upload_document: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": components["schemas"]["DocumentUpload"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    rename_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DocumentUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_document: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_document_url: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_fill_proposal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["FillProposalCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FillProposalOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_fill_proposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                proposal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FillProposalOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    accept_fill_proposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                proposal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FillProposalOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    discard_fill_proposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                proposal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    confirm_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": components["schemas"]["ImportConfirmation"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_import_export: {
        parameters: {
            query: {
                kind: components["schemas"]["ImportKind"];
                format?: components["schemas"]["SpreadsheetFormat"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    preview_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUpload"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_import_template: {
        parameters: {
            query: {
                kind: components["schemas"]["ImportKind"];
                format?: components["schemas"]["SpreadsheetFormat"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_incidents: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                client_id?: string | null;
                site_id?: string | null;
                status?: components["schemas"]["IncidentStatus"] | null;
                from_date?: string | null;
                to_date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_incident: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DirectIncidentCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardIncident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_incident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                incident_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisibleIncident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_incident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                incident_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["IncidentUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IncidentOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    upload_incident_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                incident_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_incident_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                incident_id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_incident_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                incident_id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_leave_requests: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                guard_id?: string | null;
                status?: components["schemas"]["LeaveStatus"] | null;
                decided?: boolean;
                from_date?: string | null;
                to_date?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequestPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_leave_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LeaveRequestCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequestSummary"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_pending_leave_count: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingLeaveCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_leave_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                leave_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisibleLeaveRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    decide_leave_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                leave_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LeaveDecision"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    revoke_leave_approval: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                leave_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LeaveRevocation"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    withdraw_leave_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                leave_request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequestSummary"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LicenceUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LicenceOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_live_ops: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveOps"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MeUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_own_alarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alert_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlarmOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_own_deletion_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnDeletionRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    request_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnDeletionRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    withdraw_deletion_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_offline_snapshot: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OfflineSnapshot"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PushTokenUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_message_reports: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                is_open?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageReportPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    report_message: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MessageReportCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageReportOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    decide_message_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["MessageReportDecision"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageReportOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    mark_notifications_read: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReadReceipt"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_unread_notification_count: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_open_shifts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpenShiftList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    take_open_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_pay_periods: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayPeriodPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    approve_pay_period: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TimesheetRange"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayPeriodOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    reopen_pay_period: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                pay_period_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PayPeriodReopening"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayPeriodOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                client_id?: string | null;
                site_id?: string | null;
                date?: string | null;
                include_superseded?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReportCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    download_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_report_url: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignedUrl"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_review_counts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewCounts"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_flagged_entries: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimesheetEntryPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_rejected_items: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RejectedItemPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    apply_rejected_items: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RejectedItemIds"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReapplyResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    dismiss_rejected_items: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RejectedItemIds"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_routes: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                site_id?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_route: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RouteCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                route_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    archive_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                route_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_route: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                route_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["RouteUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RouteOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_scans: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                tour_run_id?: string | null;
                checkpoint_id?: string | null;
                range_start?: string | null;
                range_end?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScanPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_scan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ScanCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScanOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_schedule: {
        parameters: {
            query: {
                week_start: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    copy_week: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["WeekCopy"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    publish_week: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["WeekSelection"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_shift_requests: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                is_undecided?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_shift_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftRequestCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    decide_shift_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                request_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftRequestDecision"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    accept_shift_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    decline_shift_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    withdraw_shift_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                request_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftRequestOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_shifts: {
        parameters: {
            query?: {
                client_id?: string | null;
                site_id?: string | null;
                guard_id?: string | null;
                limit?: number;
                cursor?: string | null;
                range_start?: string | null;
                range_end?: string | null;
                status?: components["schemas"]["ShiftStatus"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_shift: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    check_shift: {
        parameters: {
            query: {
                shift_id?: string | null;
                site_id: string;
                guard_id: string;
                start_at: string;
                end_at: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftCheckOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_shift_series: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SeriesCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisibleShift"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    confirm_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftVersion"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardShiftOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    hand_over_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_shift_history: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftHistory"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_replacements: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReplacementRanking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    repeat_shift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["Repetition"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_shift_series: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ShiftUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_swap_options: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shift_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SwapOptionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_sites: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                client_id?: string | null;
                archived?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SitePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_site: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SiteCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiteOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisibleSite"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    archive_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_site: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SiteUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SiteOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_site_archive_impact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArchiveImpact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_handover_notes: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HandoverNotePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_site_instructions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InstructionOverview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    publish_site_instructions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                site_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InstructionUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InstructionOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    sync_items: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SyncBatch"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResults"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_time_entries: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                guard_id?: string | null;
                shift_id?: string | null;
                site_id?: string | null;
                needs_review?: boolean | null;
                range_start?: string | null;
                range_end?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_time_entry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TimeEntryCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_manual_entry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ManualEntryCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_time_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_time_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TimeEntryUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    accept_time_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    check_out_time_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TimeEntryCheckOut"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeEntryOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_time_record: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                time_entry_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeRecord"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_time_zones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeZonePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_timesheet_overview: {
        parameters: {
            query: {
                client_id?: string | null;
                site_id?: string | null;
                guard_id?: string | null;
                from_date: string;
                to_date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimesheetOverview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    export_timesheets: {
        parameters: {
            query?: {
                client_id?: string | null;
                site_id?: string | null;
                guard_id?: string | null;
                from_date?: string | null;
                to_date?: string | null;
                format?: components["schemas"]["SpreadsheetFormat"];
                table?: components["schemas"]["ExportTable"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_guard_timesheet: {
        parameters: {
            query: {
                from_date: string;
                to_date: string;
            };
            header?: never;
            path: {
                guard_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuardTimesheet"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_tour_runs: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                site_id?: string | null;
                shift_id?: string | null;
                route_id?: string | null;
                guard_id?: string | null;
                status?: components["schemas"]["TourStatus"] | null;
                range_start?: string | null;
                range_end?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TourRunPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_tour_run: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TourRunCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TourRunDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_tour_run: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tour_run_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TourRunDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_tour_run: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                tour_run_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TourRunUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TourRunDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_users: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
                role?: components["schemas"]["Role"] | null;
                client_id?: string | null;
                active?: boolean | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    invite_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["UserCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    delete_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    update_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_availability: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    set_availability: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AvailabilityDayUpdate"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityDayOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    get_deactivation_impact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeactivationImpact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    resend_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    list_licences: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LicencePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
    create_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["LicenceCreate"];
            };
        };
        responses: {
            /** @description Successful response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LicenceOut"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorOut"];
                };
            };
        };
    };
}
