import type {ComponentType} from 'react';
import type {GroupBrowseRoutes, GroupFormRoutes} from '@/scenes/feature-routes/group';
import {GroupFormScene} from '@/scenes/group-form/GroupFormScene';
import {GroupHomeScene} from '@/scenes/group-home/GroupHomeScene';
import {JoinGroupScene} from '@/scenes/join-group/JoinGroupScene';
import {ManageGroupScene} from '@/scenes/manage-group/ManageGroupScene';
import {ManageMembersScene} from '@/scenes/manage-members/ManageMembersScene';

export const GROUP_BROWSE_SCENES: Record<keyof GroupBrowseRoutes, ComponentType> = {
  GroupHome: GroupHomeScene,
  ManageGroup: ManageGroupScene,
  ManageMembers: ManageMembersScene,
};

export const GROUP_FORM_SCENES: Record<keyof GroupFormRoutes, ComponentType> = {
  GroupForm: GroupFormScene,
  JoinGroup: JoinGroupScene,
};
