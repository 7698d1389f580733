def get_time_zone(admin, name):
    return next(zone for zone in admin.list_rows("/time-zones") if zone["name"] == name)


def test_time_zones_are_named_in_the_callers_language(admin):
    admin.update_row("/me", language="de")

    time_zone = get_time_zone(admin, "Europe/Vienna")

    assert time_zone == {"name": "Europe/Vienna", "city": "Wien", "country": "Österreich"}


def test_listed_time_zone_can_be_saved(admin):
    name = get_time_zone(admin, "Europe/Kyiv")["name"]

    assert admin.update_row("/company", timezone=name)["timezone"] == "Europe/Kyiv"
