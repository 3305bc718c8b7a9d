import { api, Problem } from '@phone-retail/core';
import { handle, handlePrepared, handlePublic, type Area } from '../platform';
import { createCompany, getServerInfo } from './companies';
import {
  changeOwnPassword,
  checkOwnPassword,
  checkPin,
  prepareNewPassword,
  renewRecoveryCode,
  setOwnPin,
} from './credentials';
import { listDevices, revokeDevice } from './devices';
import { forgetOldGuesses } from './guesses';
import { colleagueCollection } from './members';
import { createRole, deleteRole, listRoles, updateRole } from './roles';
import { forgetIdleSessions, loadProfile, refreshSession, signOut } from './sessions';
import { recoverOwner, signIn, switchUser } from './sign-in';
import { createUser, listUsers, resetPassword, updateUser } from './staff';
import { createStore, listStores, storeCollection, updateStore } from './stores';

export { checkPin } from './credentials';
export { hasSignedInOn } from './devices';
export { createGatekeeper } from './gatekeeper';
export { loadStaffMember } from './members';
export { companyIdOf } from './sign-in';
export { companyDay, companyTimeZone } from './time-zone';
export { believedTime, vetAuthor, type Upload } from './uploads';
export { resetPasswordAsOperator } from './operator-reset';

export const accountsArea: Area = {
  handlers: [
    handlePublic(api.getServerInfo, getServerInfo),
    handlePublic(api.createCompany, createCompany),
    handlePublic(api.signIn, signIn),
    handlePublic(api.recoverOwner, recoverOwner),
    handlePublic(api.refreshSession, ({ services }, input) =>
      refreshSession(services, input.refreshToken),
    ),
    handlePrepared(api.switchUser, checkPin, switchUser),
    handle(api.signOut, signOut),

    handle(api.getProfile, (command) =>
      loadProfile(command, command.actor.userId, command.actor.storeIds),
    ),
    handlePrepared(
      api.changePassword,
      (preparation, input) =>
        checkOwnPassword(preparation, input).then(() => prepareNewPassword(preparation, input)),
      (command, _input, passwordHash) => changeOwnPassword(command, passwordHash),
    ),
    handlePrepared(api.setPin, checkOwnPassword, setOwnPin),
    handlePrepared(api.renewRecoveryCode, checkOwnPassword, (command) => {
      if (!command.actor.isOwner) throw new Problem('forbidden');
      return renewRecoveryCode(command, command.actor.userId);
    }),

    handle(api.listDevices, listDevices),
    handle(api.revokeDevice, revokeDevice),
    handle(api.listStores, listStores),
    handle(api.createStore, createStore),
    handle(api.updateStore, updateStore),
    handle(api.listRoles, listRoles),
    handle(api.createRole, createRole),
    handle(api.updateRole, updateRole),
    handle(api.deleteRole, deleteRole),
    handle(api.listUsers, listUsers),
    handlePrepared(api.createUser, prepareNewPassword, createUser),
    handle(api.updateUser, updateUser),
    handlePrepared(api.resetPassword, prepareNewPassword, resetPassword),
  ],
  collections: [storeCollection, colleagueCollection],
  chores: [forgetIdleSessions, forgetOldGuesses],
  constraints: { store_name: 'name_taken', role_name: 'name_taken', user_phone: 'phone_taken' },
};
