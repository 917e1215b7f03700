import { t } from '@lingui/core/macro';
import { EXPORT_FORMATS, mayUndoPayRun } from '@team-attendance/rules';

import ExportStatus from '../../components/exports/ExportStatus';
import { describeMaker, titleOfRun } from '../../components/pay/EarlierRuns';
import {
  Banner,
  Button,
  confirm,
  Figures,
  NameAndTotal,
  QueryState,
  Row,
  Sheet,
  ShortList,
  Text,
  toast,
  useAction,
} from '../../components/ui';
import { useMemberNames } from '../../store/online/useMembers';
import { usePayRun, usePayRunFile, usePayRunUndo } from '../../store/online/usePayRuns';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';
import { figuresOfPay, formatPay } from '../../words/pay';

/** An earlier `run`: whom it paid, its files, and Undo if it `isLatest` of those that stand. */
export default function PayRunSheet({ run, isLatest, onUndone, onClose }) {
  const { number } = run;
  const { member, calendar } = useSession();
  const nameOf = useMemberNames();
  const query = usePayRun(run.id);
  const file = usePayRunFile();
  const undoRun = usePayRunUndo();

  const undo = useAction(async () => {
    const agreed = await confirm({
      title: t`Undo run ${number}?`,
      text: t`Its hours will be owed again, and the next run will pay them. Undo it only if nobody was paid from its file.`,
      confirmTitle: t`Undo the run`,
      danger: true,
    });
    if (!agreed) return;
    await undoRun(run.id);
    onUndone();
    toast(t`Run ${number} is undone`);
  });

  const fileButtons = Object.entries(EXPORT_FORMATS).map(([format, { title: formatName }]) => (
    <Button
      key={format}
      grow
      variant="secondary"
      icon="download-outline"
      title={formatName}
      label={t`${formatName} file`}
      disabled={file.isPending}
      onPress={() => file.open(run, format)}
    />
  ));

  const renderPerson = ({ memberId, displayName, workedMin }) => (
    <Row key={memberId}>
      <NameAndTotal name={displayName} total={formatPay(workedMin)} variant="body" />
    </Row>
  );

  return (
    <Sheet
      title={titleOfRun(run)}
      detail={describeMaker(run, nameOf, calendar)}
      header={<ExportStatus exporting={file} />}
      footer={fileButtons}
      onClose={onClose}
    >
      {run.undoneAt && (
        <Banner
          tone="amber"
          title={t`Undone. Do not pay from its files.`}
          text={`${nameOf(run.undoneBy, t`An admin`)} · ${formatDateTime(run.undoneAt, calendar)}`}
        />
      )}
      <Row>
        <NameAndTotal
          name={t`Total`}
          total={formatPay(run.totals.workedMin)}
          totalVariant="figure"
        />
      </Row>
      <Figures figures={figuresOfPay(run.totals)} />
      <QueryState query={query}>
        {({ members }) => <ShortList items={members} renderItem={renderPerson} />}
      </QueryState>
      {isLatest && mayUndoPayRun(member, run) && (
        <Button variant="caution" icon="arrow-undo-outline" title={t`Undo this run`} {...undo} />
      )}
      {isLatest && !mayUndoPayRun(member, run) && (
        <Text variant="detail">{t`Only its maker or an owner can undo this run.`}</Text>
      )}
    </Sheet>
  );
}
