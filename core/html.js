import { escape } from 'es-toolkit';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === null || value === undefined || value === false) return '';
  return escape(String(value));
}

/** A template tag for reports, mail and pages. Every value is escaped unless it is markup itself. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(render)));

/** Marks our own text, such as a style sheet, as markup. Never give it a user's. */
export const trusted = (source) => new Markup(source);
