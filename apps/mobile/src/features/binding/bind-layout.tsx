import type { ReactNode } from 'react';
import { DiscardGuard } from '../../forms/discard-guard';
import { ScreenStack } from '../../navigation/screen-stack';
import { PermissionGuard } from '../family/permission-guard';
import { BindFlowContext, useBindFlowState } from './bind-flow';

/** Each step is a screen of this stack, so swiping back and Android's back button go back one step. */
export function BindLayout(): ReactNode {
  const bindFlow = useBindFlowState();
  return (
    <PermissionGuard permission="manage_devices">
      <BindFlowContext value={bindFlow}>
        <ScreenStack />
      </BindFlowContext>
      <DiscardGuard formState={bindFlow.form.formState} />
    </PermissionGuard>
  );
}
