rules_version = '2';

// Everything that no rule allows is denied. Enums and limits mirror the zod schemas in src/domain.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token outlives its account by up to an hour, so the deletion marker blocks writes.
      function canWrite(recordId) {
        let data = request.resource.data;
        return isOwner()
          && data.id == recordId && isId(recordId)
          && data.userId == userId
          && data.deleted is bool
          && data.syncedAt == request.time
          && isNonNegativeInteger(data.updatedAt)
          && (resource == null || data.updatedAt >= resource.data.updatedAt)
          && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
      }

      // Clients never delete a document: other devices learn of a deletion from its tombstone.
      match /profile/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isProfileRecord(request.resource.data);
      }

      match /pantry/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isPantryItem(request.resource.data);
      }

      match /recipes/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isRecipe(request.resource.data);
      }

      match /dailyPicks/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isDailyPick(request.resource.data);
      }

      match /cooked/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isCookedEntry(request.resource.data);
      }

      match /shopping/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWrite(recordId) && isShoppingItem(request.resource.data);
      }

      // Only Cloud Functions write these two collections.
      match /recognitionJobs/{jobId} {
        allow read: if isOwner();
      }

      match /usage/{date} {
        allow read: if isOwner();
      }
    }

    // Reading an absent field is an error, which denies the request: a field is required unless it is read with get().

    function isProfileRecord(data) {
      let settingValues = {
        'diet': listDiets(),
        'hemisphere': ['north', 'south'],
        'units': ['metric', 'imperial'],
        'onboardingCompleted': [true, false]
      };
      return hasOnlyFields(data, ['kind', 'value'])
        && (data.kind in ['allergy', 'dislike', 'preferred']
          ? isName(data.value)
          : data.id == data.kind && data.value in settingValues[data.kind]);
    }

    function isPantryItem(data) {
      return hasOnlyFields(data, [
          'name', 'displayName', 'quantity', 'unit', 'location', 'starred', 'onSale', 'source', 'addedAt',
          'stockedAt', 'useByDate'
        ])
        && isName(data.name)
        && isName(data.displayName)
        && isAmount(data.quantity, data.unit)
        && data.location in ['fridge', 'pantry', 'freezer', 'market']
        && data.starred is bool
        && data.onSale is bool
        && data.source in ['photo', 'text', 'voice', 'manual']
        && isNonNegativeInteger(data.addedAt)
        && (data.get('stockedAt', null) == null || isNonNegativeInteger(data.stockedAt))
        && (data.get('useByDate', null) == null || isDate(data.useByDate));
    }

    function isRecipe(data) {
      return hasOnlyFields(data, [
          'title', 'minutes', 'difficulty', 'servings', 'mealType', 'ingredients', 'steps', 'nutrition', 'dietTags',
          'usedCount', 'missingCount', 'starredUsed', 'seasonal', 'usesSaleItem', 'createdAt', 'favourite'
        ])
        && isTitle(data.title)
        && isIntegerInRange(data.minutes, 1, 480)
        && data.difficulty in ['easy', 'medium']
        && isIntegerInRange(data.servings, 1, 12)
        && data.mealType in ['breakfast', 'lunch', 'dinner', 'snack']
        // Rules have no loops, and 25 calls of isIngredient exceed the limit of 1,000 expressions per request.
        && isList(data.ingredients, 1, 25) && isIngredient(data.ingredients[0])
        && isTextList(data.steps, 1, 15, 500)
        && (data.nutrition == null || isNutrition(data.nutrition))
        && isList(data.dietTags, 0, 9) && data.dietTags.hasOnly(listDiets())
        && isNonNegativeInteger(data.usedCount)
        && isNonNegativeInteger(data.missingCount)
        && isNonNegativeInteger(data.starredUsed)
        && data.seasonal is bool
        && data.usesSaleItem is bool
        && isNonNegativeInteger(data.createdAt)
        && data.favourite is bool;
    }

    function isIngredient(ingredient) {
      return ingredient.keys().hasOnly(['name', 'qty', 'unit', 'fromPantry'])
        && isName(ingredient.name)
        && isAmount(ingredient.qty, ingredient.unit)
        && ingredient.fromPantry is bool;
    }

    function isNutrition(nutrition) {
      return nutrition.keys().hasOnly(['kcal', 'protein_g', 'carbs_g', 'fat_g'])
        && isNumberInRange(nutrition.kcal, 0, 5000)
        && isNumberInRange(nutrition.protein_g, 0, 1000)
        && isNumberInRange(nutrition.carbs_g, 0, 1000)
        && isNumberInRange(nutrition.fat_g, 0, 1000);
    }

    function isDailyPick(data) {
      return hasOnlyFields(data, ['date', 'recipeId', 'rerolls', 'offeredTitles'])
        && isDate(data.date) && data.id == data.date
        && isId(data.recipeId)
        && isIntegerInRange(data.rerolls, 0, 3)
        && isTextList(data.offeredTitles, 0, 60, 100);
    }

    function isCookedEntry(data) {
      return hasOnlyFields(data, ['recipeId', 'title', 'cookedAt'])
        && isId(data.recipeId)
        && isTitle(data.title)
        && isNonNegativeInteger(data.cookedAt);
    }

    function isShoppingItem(data) {
      return hasOnlyFields(data, ['name', 'qty', 'unit', 'recipeId', 'checked', 'addedAt'])
        && isName(data.name)
        && isAmount(data.qty, data.unit)
        && (data.recipeId == null || isId(data.recipeId))
        && data.checked is bool
        && isNonNegativeInteger(data.addedAt);
    }

    function hasOnlyFields(data, fields) {
      return data.keys().removeAll(['id', 'userId', 'updatedAt', 'deleted', 'syncedAt']).hasOnly(fields);
    }

    function listDiets() {
      return ['none', 'vegetarian', 'vegan', 'pescatarian', 'gluten_free', 'dairy_free', 'keto', 'halal', 'kosher'];
    }

    function isAmount(quantity, unit) {
      return (quantity == null || (quantity is number && quantity > 0 && quantity <= 9999))
        && (unit == null || unit in [
          'g', 'kg', 'oz', 'lb',
          'ml', 'l', 'tsp', 'tbsp', 'cup', 'fl_oz', 'pint', 'quart', 'gallon',
          'can', 'jar', 'bottle', 'pack', 'bag', 'box', 'carton',
          'bunch', 'head', 'clove', 'slice', 'stick', 'sprig', 'stalk', 'loaf', 'pinch'
        ]);
    }

    // A regular expression counts code points, as zod does; size() counts UTF-16 code units.
    function isName(value) {
      return value.matches('(?s).{1,60}');
    }

    function isTitle(value) {
      return value.matches('(?s).{1,100}');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isList(value, minCount, maxCount) {
      return value is list && value.size() >= minCount && value.size() <= maxCount;
    }

    // Bounds the elements' total length, at two UTF-16 code units for each code point.
    function isTextList(value, minCount, maxCount, maxLength) {
      return isList(value, minCount, maxCount) && value.join('').size() <= value.size() * maxLength * 2;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNonNegativeInteger(value) {
      return value is int && value >= 0;
    }
  }
}
