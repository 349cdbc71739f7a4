"""The server side of a restore: pg_dump, more writes, pg_restore and a new SYNC_EPOCH."""

import subprocess

import pytest

from milkslate.sync.routes import RECORD_TYPE_BY_COLLECTION
from tests.helpers.api_client import get_error
from tests.helpers.records import ENTRY, LATER, PAYMENT, RATE_CHANGE, put_record

COLLECTION_BY_TYPE = {type_.name: name for name, type_ in RECORD_TYPE_BY_COLLECTION.items()}


@pytest.fixture
def restore_backup(device, database_url, create_client):
    """Back up an account now; return a function that restores it and returns a new client."""
    put_record(device, ENTRY)
    put_record(device, PAYMENT)
    backup = subprocess.check_output(["pg_dump", "--format=custom", database_url])

    def restore_backup():
        command = ["pg_restore", "--clean", "--single-transaction", "--dbname", database_url]
        subprocess.run(command, input=backup, check=True)
        restored_device = create_client(sync_epoch=2)
        restored_device.set_token(device.token)
        return restored_device

    return restore_backup


def write_after_backup(device):
    put_record(device, ENTRY, **ENTRY.edit, updatedAt=LATER)
    device.delete_record(PAYMENT.path, LATER)
    put_record(device, RATE_CHANGE)
    return device.pull_page()


def upload_changes(device, changes):
    for change in changes:
        path = f"/{COLLECTION_BY_TYPE[change['type']]}/{change['id']}"
        if change["data"] is None:
            device.delete_record(path, change["updatedAt"])
        else:
            device.put(path, json=change["data"] | {"updatedAt": change["updatedAt"]})


def test_upload_restores_the_edits_deletions_and_records_after_the_backup(device, restore_backup):
    local_changes = write_after_backup(device)["changes"]
    restored_device = restore_backup()
    assert restored_device.pull_changes() != local_changes

    upload_changes(restored_device, local_changes)

    assert restored_device.pull_changes() == local_changes


def test_old_cursor_requires_a_full_sync_even_after_its_version_is_reused(device, restore_backup):
    page = write_after_backup(device)
    restored_device = restore_backup()

    upload_changes(restored_device, page["changes"])

    assert restored_device.pull_page(page["cursor"])["requiresFullSync"] is True


def test_full_sync_is_required_only_once(device, restore_backup):
    old_cursor = device.pull_page()["cursor"]
    restored_device = restore_backup()

    new_cursor = restored_device.pull_page(old_cursor)["cursor"]

    assert restored_device.pull_page(new_cursor)["requiresFullSync"] is False


def test_account_created_after_the_backup_is_not_reported_as_deleted(restore_backup, client):
    client.sign_in("neighbour@example.com")
    restored_device = restore_backup()

    restored_device.set_token(client.token)

    assert get_error(restored_device.get("/sync")) == (401, "unauthorized")
