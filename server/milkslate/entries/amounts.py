ML_PER_LITRE = 1000


def compute_amount_minor(qty_ml: int, rate_minor: int) -> int:
    """Round half up, as the app does; `round` rounds half to even."""
    return (qty_ml * rate_minor + ML_PER_LITRE // 2) // ML_PER_LITRE
