export const IMPORT_PROBLEMS = {
  import_too_large: 413,
  import_old_excel: 422,
  import_unreadable: 422,
  import_open_quote: 422,
  import_empty: 422,
  import_has_errors: 409,
  import_closed: 409,
  import_not_reversible: 409,
  export_too_large: 413,
} as const;
