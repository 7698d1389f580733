"""What a guard does in the field, through `POST /sync`."""

from tests.support.companies import SITE_POSITION


def check_in(guard, shift, **payload):
    """Returns the time entry's id."""
    defaults = {"shift_id": shift["id"], "accuracy_m": 8, **SITE_POSITION}
    return guard.apply_item("check_in", **defaults | payload)


def check_out(guard, time_entry_id, **payload):
    guard.apply_item("check_out", time_entry_id=time_entry_id, **payload)


def start_tour(guard, shift, **payload):
    """Returns the tour's id."""
    return guard.apply_item("tour_start", shift_id=shift["id"], **payload)


def build_scan(guard, tour_run_id, checkpoint, **payload):
    defaults = {"method": "qr", "tag_value": checkpoint["qr_code"], **SITE_POSITION}
    return guard.build_item("scan", tour_run_id=tour_run_id, **defaults | payload)


def scan_checkpoint(guard, tour_run_id, checkpoint, **payload):
    """Returns the sync result."""
    return guard.sync_items(build_scan(guard, tour_run_id, checkpoint, **payload))[0]


def get_result_code(guard, item_type, /, **payload):
    """Syncs one item, and returns its code, which is None for a plainly applied item."""
    return guard.sync_items(guard.build_item(item_type, **payload))[0]["code"]
