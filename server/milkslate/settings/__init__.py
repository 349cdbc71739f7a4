"""The currency and reminder times that the phones of an account share."""
