<!doctype html>
<html lang="en">
  <title>The primitives' contract</title>
  <link rel="icon" href="data:," />
  <script type="module" src="./page.ts"></script>
</html>
