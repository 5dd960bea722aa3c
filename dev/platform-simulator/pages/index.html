<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Platform simulator</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/styles.css" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <img src="/mark.svg" alt="" width="44" height="44" />
      <div>
        <h1>Platform simulator</h1>
        <p class="hint">Play the workers, operations and the bank while you use Vouchline.</p>
      </div>
      <label
        >Cluster manager
        <select id="manager"></select
      ></label>
    </header>
    <main>
      <div class="column">
        <section class="card">
          <h2>Inbox</h2>
          <p class="hint">Sign-in codes, emails and push messages for every account.</p>
          <ul id="messages" data-empty="Ask for a sign-in code in the app."></ul>
        </section>
        <section class="card">
          <h2>Events from Vouchline</h2>
          <form data-command="setEventOutage" data-autosubmit id="outage">
            <label class="switch"
              ><input type="checkbox" name="isEnabled" /> Platform outage: refuse all events</label
            >
          </form>
          <ul id="events" data-empty="Decisions and member changes arrive here."></ul>
        </section>
      </div>

      <div class="column">
        <section class="card">
          <h2>Applicants</h2>
          <form data-command="redeemCode">
            <label
              >Cluster code <input name="code" list="codes" autocomplete="off" required
            /></label>
            <datalist id="codes"></datalist>
            <label>Legal name <input name="legalName" value="Tunde Bakare" required /></label>
            <button class="primary">Redeem code</button>
          </form>
          <ul
            id="requests"
            data-empty="No pending requests. Create a code in the app and redeem it."
          ></ul>
        </section>
        <section class="card">
          <h2>Tasks</h2>
          <form data-command="assignTask">
            <label
              >Member
              <select name="memberId" required></select
            ></label>
            <label
              >Value
              <input name="value" type="number" step="any" value="10000" data-unit="money" required
            /></label>
            <label>Title <input name="title" value="Parcel to Yaba" required /></label>
            <button class="primary">Assign task</button>
          </form>
          <ul id="tasks" data-empty="No tasks. Approve a request in the app, then assign one."></ul>
        </section>
      </div>

      <div class="column">
        <section class="card">
          <h2>Payments</h2>
          <form data-command="setPaymentControls" data-autosubmit data-per-manager id="controls">
            <label class="wide"
              >Result of this manager’s payments
              <select name="result">
                <option value="succeeded">Paid</option>
                <option value="declined">Declined</option>
                <option value="refused">Refused at once</option>
              </select>
            </label>
            <label class="switch"
              ><input type="checkbox" name="isDelayed" /> Hold the result until released</label
            >
            <label class="switch"
              ><input type="checkbox" name="isWebhookLost" /> Lose the webhook</label
            >
            <label class="switch"
              ><input type="checkbox" name="isReplyLost" /> Lose the API reply</label
            >
          </form>
          <ul id="payments" data-empty="Top-ups and withdrawals appear here."></ul>
        </section>
        <section class="card">
          <h2>Bond and limits</h2>
          <ul id="bond" data-empty="Sign in to the app first."></ul>
          <form data-command="penalizeBond" data-per-manager>
            <label
              >Member at fault
              <select name="memberId"></select
            ></label>
            <label
              >Penalty
              <input
                name="amount"
                type="number"
                step="any"
                value="20000"
                data-unit="money"
                required
            /></label>
            <label>Reason <input name="reason" value="Parcel lost in transit" required /></label>
            <button>Apply penalty</button>
          </form>
          <form data-command="changeMemberLimit">
            <label class="wide"
              >Member
              <select name="memberId" required></select
            ></label>
            <label
              >Operating limit
              <input
                name="operatingLimit"
                type="number"
                step="any"
                value="25000"
                data-unit="money"
                required
            /></label>
            <button>Change limit</button>
          </form>
        </section>
        <section class="card">
          <h2>Whole platform</h2>
          <form data-command="updateConfig" id="config">
            <label>Share rate (0 to 1) <input name="shareRate" type="number" step="any" /></label>
            <label
              >Member limit rate (0 to 1) <input name="memberLimitRate" type="number" step="any"
            /></label>
            <label>Capacity per 100 of bond <input name="capacityPerUnit" type="number" /></label>
            <button>Save settings</button>
          </form>
          <form data-command="runScheduledJobs">
            <label
              >Scheduled jobs, as of
              <select name="now" data-unit="hoursFromNow">
                <option value="0">Now</option>
                <option value="1">1 hour on: payments reconcile</option>
                <option value="73">73 hours on: earnings mature</option>
                <option value="360">15 days on: requests expire</option>
                <option value="744">31 days on: deletions run</option>
                <option value="2184">91 days on: declined IDs are erased</option>
              </select>
            </label>
            <button>Run jobs</button>
          </form>
        </section>
      </div>
    </main>
    <p id="toast" role="status" hidden></p>
  </body>
</html>
