// Browsers implement Intl in full.
