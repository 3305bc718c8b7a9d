import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { shiftChecks } from './checks';
import { getShift, listShifts } from './closed-shifts';
import { closeShift, correctShiftCount } from './counting';
import { moveCash, readOpenShift, setShiftFloat } from './open-shift';

export const shiftsArea: Area = {
  handlers: [
    handle(api.getOpenShift, readOpenShift),
    handle(api.setShiftFloat, setShiftFloat),
    handle(api.moveCash, moveCash),
    handle(api.closeShift, closeShift),
    handle(api.listShifts, listShifts),
    handle(api.getShift, getShift),
    handle(api.correctShiftCount, correctShiftCount),
  ],
  checks: shiftChecks,
};
