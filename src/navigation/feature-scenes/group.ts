import type {ComponentType} from 'react';
import type {GroupBrowseRoutes, GroupFormRoutes} from '@/scenes/feature-routes/group';
import {GroupHomeScene} from '@/scenes/group-home/GroupHomeScene';
import {JoinGroupScene} from '@/scenes/join-group/JoinGroupScene';
import {ManageGroupScene} from '@/scenes/manage-group/ManageGroupScene';

export const GROUP_BROWSE_SCENES: Record<keyof GroupBrowseRoutes, ComponentType> = {
  GroupHome: GroupHomeScene,
  ManageGroup: ManageGroupScene,
};

export const GROUP_FORM_SCENES: Record<keyof GroupFormRoutes, ComponentType> = {
  JoinGroup: JoinGroupScene,
};
