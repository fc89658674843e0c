import { forbidden } from '@consign/domain/api/refusal';
import { signatureImage } from '@consign/domain/consignors/contract';
import { consignorsReasons } from '@consign/domain/consignors/reasons';
import * as routes from '@consign/domain/consignors/routes';
import type { ConsignorRecord } from '@consign/domain/consignors/schemas';

import type { Context } from '../../context';
import { type ShopWrite, writeShop } from '../../db/shop-write';
import type { Feature } from '../../feature';
import type { Session } from '../accounts/sessions';
import { readShop, todayIn } from '../accounts/shops';
import { attachmentFile } from '../mail/letter';
import { findMail } from '../mail/outbox';

import { balanceOf, consignorSummaries, totalBalance } from './balances';
import {
  changeConsignor,
  createConsignor,
  readConsignor,
  readUsualCommission,
  toConsignor,
} from './consignors';
import {
  contractAttachment,
  findContract,
  latestContract,
  mailContract,
  signContract,
  termsFor,
} from './contracts';
import { adjustBalance, latestEntries, ledgerScope } from './entries';
import { slipRoutes } from './slip-routes';
import type { ConsignorRow } from './tables';

async function recordOf(
  ctx: Context,
  session: Session,
  row: ConsignorRow,
): Promise<ConsignorRecord> {
  const { db } = ctx;
  const { shopId } = session;
  const contract = await findContract(db, shopId, row.contractId);
  return {
    ...toConsignor(row),
    ...(await balanceOf(db, shopId, await todayIn(ctx, shopId), row.id)),
    ...(session.role === 'owner' && { iban: row.iban }),
    contractSignature: contract && signatureImage(contract.signature),
    contractCommissionPct: contract?.commissionPct ?? null,
    contractMail: await findMail(db, shopId, row.contractMailId),
  };
}

function checkIbanRight(session: Session, body: routes.ConsignorChanges): void {
  if (session.role !== 'owner' && body.iban !== undefined) {
    throw forbidden(consignorsReasons.ibanIsOwners());
  }
}

/** Staff can spend a balance, and the e-mail about it is all that its owner hears. */
async function checkNothingOwed({ db, shopId, today }: ShopWrite, id: string) {
  const { toPay, dueLater } = await balanceOf(db, shopId, today, id);
  if (toPay > 0 || dueLater > 0)
    throw forbidden(consignorsReasons.emailIsOwners());
}

export const consignorsFeature: Feature = {
  routes(api, ctx) {
    slipRoutes(api, ctx);
    const written = async (
      session: Session,
      work: (write: ShopWrite) => Promise<ConsignorRow>,
    ) => recordOf(ctx, session, await writeShop(ctx, session, work));
    const read = (session: Session, id: string) =>
      readConsignor(ctx.db, session.shopId, id);

    api.handle(routes.createConsignor, async ({ session, body }) => {
      checkIbanRight(session, body);
      return written(session, async write => {
        if (session.role !== 'owner') {
          const usual = await readUsualCommission(write.db, write.shopId);
          if (body.commissionPct < usual)
            throw forbidden(consignorsReasons.commissionTooLow({ usual }));
        }
        return createConsignor(write, body);
      });
    });

    api.handle(routes.updateConsignor, ({ session, params, body }) =>
      written(session, async write => {
        const { commissionPct, email } = await readConsignor(
          write.db,
          write.shopId,
          params.id,
        );
        checkIbanRight(session, body);
        if (
          session.role !== 'owner' &&
          (body.commissionPct ?? commissionPct) !== commissionPct
        ) {
          throw forbidden(consignorsReasons.commissionIsOwners());
        }
        if (
          session.role !== 'owner' &&
          email &&
          (body.email ?? email) !== email
        )
          await checkNothingOwed(write, params.id);
        return changeConsignor(write, params.id, body);
      }),
    );

    api.handle(routes.listConsignors, async ({ session: { shopId } }) => {
      const today = await todayIn(ctx, shopId);
      const consignors = await consignorSummaries(ctx.db, shopId, today);
      return { ...totalBalance(consignors), consignors };
    });

    api.handle(routes.getConsignor, async ({ session, params }) =>
      recordOf(ctx, session, await read(session, params.id)),
    );

    api.handle(routes.listLedgerEntries, async ({ session, params, query }) =>
      latestEntries(
        ctx.db,
        await ledgerScope(ctx, session.shopId, params.id),
        query,
      ),
    );

    api.handle(routes.adjustBalance, ({ session, params, body }) =>
      written(session, async write => {
        const row = await readConsignor(write.db, write.shopId, params.id);
        await adjustBalance(write, row.id, body);
        return row;
      }),
    );

    api.handle(routes.getContractTerms, async ({ session, params }) =>
      termsFor(
        await readShop(ctx.db, session.shopId),
        await read(session, params.id),
      ),
    );

    api.handle(routes.signContract, ({ session, params, body }) =>
      written(session, write => signContract(write, params.id, body)),
    );

    api.handle(routes.getContractPdf, async ({ session, params }) => {
      const contract = await latestContract(
        ctx.db,
        await read(session, params.id),
      );
      return attachmentFile(contractAttachment(contract));
    });

    api.handle(routes.sendContract, ({ session, params }) =>
      written(session, async write =>
        mailContract(
          write,
          await readConsignor(write.db, write.shopId, params.id),
        ),
      ),
    );
  },
};
