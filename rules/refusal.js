/** A request that the rules turn down. Its text, in either language, is `errors.<code>`. */
export class Refusal extends Error {
  constructor(code, { status = 400, field, params, details } = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.field = field;
    this.params = params;
    /** More fields for the answer. */
    if (details) this.details = details;
  }
}
