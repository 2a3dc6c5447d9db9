import type * as en from '../en/agenda';

export const agenda: typeof en.agenda = {};

export const agendaErrors: typeof en.agendaErrors = {};
